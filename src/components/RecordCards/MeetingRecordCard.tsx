import type { ReactNode } from 'react';

import CardFrame, { type RecordCardProps } from './CardFrame';
import { useMeeting } from '../../hooks/Meetings/useMeetings';
import { formatMeetingTime } from '../../utils/meetings';
import StatusBadge from '../Common/StatusBadge';

export default function MeetingRecordCard(props: RecordCardProps): ReactNode {
  const query = useMeeting(props.recordId);
  return (
    <CardFrame
      {...props}
      recordType="meeting"
      query={query}
      getContent={(meeting) => ({
        title: meeting.title,
        details: formatMeetingTime(meeting),
        status: meeting.isCancelled && <StatusBadge label="Cancelled" variant="neutral" />,
      })}
    />
  );
}
