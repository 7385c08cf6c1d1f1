import type { ReactNode } from 'react';

import MessageReportCard from '../../components/Chat/MessageReportCard';
import EmptyState from '../../components/Common/EmptyState';
import ListIllustration from '../../components/Common/ListIllustration';
import QueryList from '../../components/Common/QueryList';
import Screen from '../../components/Common/Screen';
import StackHeader from '../../components/Common/StackHeader';
import { useMessageReports } from '../../hooks/Chat/useMessageReports';

export default function MessageReportsScreen(): ReactNode {
  const reports = useMessageReports();
  return (
    <Screen header={<StackHeader title="Reported messages" />}>
      <QueryList
        query={reports}
        rows={reports.data}
        emptyState={
          <EmptyState
            illustration={<ListIllustration icon="flag-outline" />}
            title="Nothing to review"
            message="Messages that members report appear here."
          />
        }
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <MessageReportCard report={item} />}
      />
    </Screen>
  );
}
