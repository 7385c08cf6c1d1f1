import type { ReactNode } from 'react';

import type { MeetingResponse } from '../../api/generated';
import { useChannelLabel } from '../../hooks/Chat/useChannels';
import { useJoinHuddle } from '../../hooks/Huddles/useJoinHuddle';
import { useCalendarDownload } from '../../hooks/Meetings/useMeetings';
import { hasMeetingEnded } from '../../utils/meetings';
import ActionBar from '../Common/ActionBar';
import Button from '../Common/Button';

interface MeetingActionBarProps {
  meeting: MeetingResponse;
  now: Date;
}

export default function MeetingActionBar({ meeting, now }: MeetingActionBarProps): ReactNode {
  const { channelId } = meeting;
  const download = useCalendarDownload(meeting);
  const joinHuddle = useJoinHuddle();
  const canReadChannel = useChannelLabel(channelId) !== undefined;
  const canJoin = canReadChannel && !meeting.isCancelled && !hasMeetingEnded(meeting, now);
  return (
    <ActionBar>
      <Button
        label="Download .ics"
        variant="secondary"
        icon={canJoin ? undefined : 'tray-arrow-down'}
        isLoading={download.isPending}
        onPress={download.downloadFile}
      />
      {channelId && canJoin && (
        <Button
          label="Join huddle"
          variant="success"
          icon="headphones"
          onPress={() => joinHuddle(channelId)}
        />
      )}
    </ActionBar>
  );
}
