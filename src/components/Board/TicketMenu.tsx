import type { ReactNode } from 'react';

import { useDeleteTicket } from '../../hooks/Board/useTicket';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { copyText } from '../../services/feedback';
import type { TicketData } from '../../types/board';
import ShareToChannelSheet from '../Chat/ShareToChannelSheet';
import ConfirmingMenuButton, { createDeleteAction } from '../Common/ConfirmingMenuButton';

interface TicketMenuProps {
  ticket: TicketData;
  ticketKey: string;
  canEdit: boolean;
}

export default function TicketMenu({ ticket, ticketKey, canEdit }: TicketMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const deleteTicket = useDeleteTicket(ticket);
  const shareSheet = useDisclosure();
  const isOnServer = ticket.number !== null;
  return (
    <>
      <ConfirmingMenuButton
        actions={[
          isOnServer && {
            label: 'Share to channel',
            icon: 'message-arrow-right-outline',
            onPress: shareSheet.open,
          },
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
          canEdit &&
            createDeleteAction(
              'ticket',
              deleteTicket.mutate,
              'Its comments and attachments are deleted too. This can’t be undone.',
            ),
        ]}
      />
      <ShareToChannelSheet
        isOpen={shareSheet.isOpen}
        onClose={shareSheet.close}
        recordType="ticket"
        recordId={ticket.id}
      />
    </>
  );
}
