import type { ReactNode } from 'react';

import type { MeetingResponse } from '../../api/generated';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useCancelMeeting, useCanEditMeeting } from '../../hooks/Meetings/useMeetings';
import { hasMeetingEnded } from '../../utils/meetings';
import ShareToChannelSheet from '../Chat/ShareToChannelSheet';
import ConfirmingMenuButton from '../Common/ConfirmingMenuButton';
import IconButton from '../Common/IconButton';

interface MeetingMenuProps {
  meeting: MeetingResponse;
  now: Date;
}

export default function MeetingMenu({ meeting, now }: MeetingMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const canEdit = useCanEditMeeting(meeting);
  const shareSheet = useDisclosure();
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
          {
            label: 'Share to channel',
            icon: 'message-arrow-right-outline',
            onPress: shareSheet.open,
          },
          canEdit && {
            label: 'Cancel meeting',
            icon: 'calendar-remove',
            isDestructive: true,
            confirmation: {
              title: 'Call this meeting off?',
              message: hasMeetingEnded(meeting, now)
                ? 'Its record becomes read-only. This can’t be undone.'
                : 'The invitees are told. This can’t be undone.',
              confirmLabel: 'Call it off',
            },
            onPress: cancelMeeting.mutate,
          },
        ]}
      />
      <ShareToChannelSheet
        isOpen={shareSheet.isOpen}
        onClose={shareSheet.close}
        recordType="meeting"
        recordId={meeting.id}
      />
    </>
  );
}
