import type { ReactNode } from 'react';

import RecordScreen from '../../components/Common/RecordScreen';
import MeetingActionBar from '../../components/Meetings/MeetingActionBar';
import MeetingMenu from '../../components/Meetings/MeetingMenu';
import MeetingRecord from '../../components/Meetings/MeetingRecord';
import { useCurrentTime } from '../../hooks/Common/useCurrentTime';
import { useMeeting } from '../../hooks/Meetings/useMeetings';
import type { ScreenProps } from '../../types/routes';

export default function MeetingDetailScreen({ route }: ScreenProps<'MeetingDetail'>): ReactNode {
  const query = useMeeting(route.params.meetingId);
  const now = useCurrentTime();
  return (
    <RecordScreen
      query={query}
      title="Meeting"
      renderActions={(meeting) => <MeetingMenu meeting={meeting} now={now} />}
      renderFooter={(meeting) => <MeetingActionBar meeting={meeting} now={now} />}
    >
      {(meeting) => <MeetingRecord meeting={meeting} now={now} />}
    </RecordScreen>
  );
}
