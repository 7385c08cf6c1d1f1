import type { ReactNode } from 'react';

import type { MeetingResponse } from '../../api/generated';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useCancelMeeting, useCanEditMeeting } from '../../hooks/Meetings/useMeetings';
import ConfirmDialog from '../Common/ConfirmDialog';
import IconButton from '../Common/IconButton';
import MenuButton from '../Common/MenuButton';

interface MeetingMenuProps {
  meeting: MeetingResponse;
}

export default function MeetingMenu({ meeting }: MeetingMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const canEdit = useCanEditMeeting(meeting);
  const cancelMeeting = useCancelMeeting(meeting.id);
  const cancelDialog = useDisclosure();

  return (
    <>
      {canEdit && (
        <IconButton
          icon="pencil-outline"
          label="Edit meeting"
          onPress={() => navigation.navigate('MeetingForm', { meeting })}
        />
      )}
      <MenuButton
        actions={[
          canEdit && {
            label: 'Cancel meeting',
            icon: 'calendar-remove',
            isDestructive: true,
            onPress: cancelDialog.open,
          },
        ]}
      />

      <ConfirmDialog
        isOpen={cancelDialog.isOpen}
        title="Cancel this meeting?"
        message="The invitees are told. This can’t be undone."
        cancelLabel="Keep it"
        confirmLabel="Cancel it"
        isDestructive
        onConfirm={cancelMeeting.mutate}
        onClose={cancelDialog.close}
      />
    </>
  );
}
