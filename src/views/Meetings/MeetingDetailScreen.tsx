import type { ReactNode } from 'react';

import { isAccessError } from '../../api/errors';
import DetailSkeleton from '../../components/Common/DetailSkeleton';
import QueryBoundary from '../../components/Common/QueryBoundary';
import Screen from '../../components/Common/Screen';
import ScrollContent from '../../components/Common/ScrollContent';
import StackHeader from '../../components/Common/StackHeader';
import MeetingActionBar from '../../components/Meetings/MeetingActionBar';
import MeetingMenu from '../../components/Meetings/MeetingMenu';
import MeetingRecord from '../../components/Meetings/MeetingRecord';
import { useCurrentTime } from '../../hooks/Common/useCurrentTime';
import { useMeeting } from '../../hooks/Meetings/useMeetings';
import type { ScreenProps } from '../../types/routes';

export default function MeetingDetailScreen({ route }: ScreenProps<'MeetingDetail'>): ReactNode {
  const query = useMeeting(route.params.meetingId);
  const now = useCurrentTime();
  const meeting = isAccessError(query.error) ? undefined : query.data;
  return (
    <Screen
      header={
        <StackHeader title="Meeting">{meeting && <MeetingMenu meeting={meeting} />}</StackHeader>
      }
      footer={meeting && <MeetingActionBar meeting={meeting} now={now} />}
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(loadedMeeting) => (
          <ScrollContent isPadded={false} onRefresh={query.refetch}>
            <MeetingRecord meeting={loadedMeeting} now={now} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
