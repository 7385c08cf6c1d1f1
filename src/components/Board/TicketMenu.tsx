import type { ReactNode } from 'react';

import { useDeleteTicket } from '../../hooks/Board/useTicket';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { copyText } from '../../services/feedback';
import type { TicketData } from '../../types/board';
import ConfirmDialog from '../Common/ConfirmDialog';
import MenuButton from '../Common/MenuButton';

interface TicketMenuProps {
  ticket: TicketData;
  ticketKey: string;
  canEdit: boolean;
}

export default function TicketMenu({ ticket, ticketKey, canEdit }: TicketMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const deleteDialog = useDisclosure();
  const deleteTicket = useDeleteTicket(ticket);
  const isOnServer = ticket.number !== null;
  return (
    <>
      <MenuButton
        actions={[
          isOnServer && {
            label: 'Activity history',
            icon: 'history',
            onPress: () => navigation.navigate('TicketActivity', { ticketId: ticket.id }),
          },
          isOnServer && {
            label: `Copy ${ticketKey}`,
            icon: 'content-copy',
            onPress: () => copyText(ticketKey, `${ticketKey} copied`),
          },
          canEdit && {
            label: 'Delete ticket',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteDialog.open,
          },
        ]}
      />
      <ConfirmDialog
        isOpen={deleteDialog.isOpen}
        title="Delete this ticket?"
        message="Its comments and attachments are deleted too. This can’t be undone."
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteTicket.mutate}
        onClose={deleteDialog.close}
      />
    </>
  );
}
