import type { ReactNode } from 'react';

import type { MeetingResponse } from '../../api/generated';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useCancelMeeting, useCanEditMeeting } from '../../hooks/Meetings/useMeetings';
import ConfirmingMenuButton from '../Common/ConfirmingMenuButton';
import IconButton from '../Common/IconButton';

const CANCEL_CONFIRMATION = {
  title: 'Call this meeting off?',
  message: 'The invitees are told. This can’t be undone.',
  confirmLabel: 'Call it off',
};

interface MeetingMenuProps {
  meeting: MeetingResponse;
}

export default function MeetingMenu({ meeting }: MeetingMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const canEdit = useCanEditMeeting(meeting);
  const cancelMeeting = useCancelMeeting(meeting.id);
  return (
    <>
      {canEdit && (
        <IconButton
          icon="pencil-outline"
          label="Edit meeting"
          onPress={() => navigation.navigate('MeetingForm', { meeting })}
        />
      )}
      <ConfirmingMenuButton
        actions={[
          canEdit && {
            label: 'Cancel meeting',
            icon: 'calendar-remove',
            isDestructive: true,
            confirmation: CANCEL_CONFIRMATION,
            onPress: cancelMeeting.mutate,
          },
        ]}
      />
    </>
  );
}
