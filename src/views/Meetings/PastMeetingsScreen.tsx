import type { ReactNode } from 'react';

import EmptyState from '../../components/Common/EmptyState';
import ListIllustration from '../../components/Common/ListIllustration';
import Screen from '../../components/Common/Screen';
import StackHeader from '../../components/Common/StackHeader';
import MeetingList from '../../components/Meetings/MeetingList';
import { usePastMeetings } from '../../hooks/Meetings/useMeetings';

export default function PastMeetingsScreen(): ReactNode {
  const query = usePastMeetings();
  return (
    <Screen fill="surface" header={<StackHeader title="Past meetings" />}>
      <MeetingList
        query={query}
        emptyState={
          <EmptyState
            illustration={<ListIllustration icon="history" />}
            title="No past meetings"
            message="Meetings stay here with their agenda, notes and action items."
          />
        }
      />
    </Screen>
  );
}
