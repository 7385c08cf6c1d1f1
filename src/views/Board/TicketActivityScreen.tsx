import type { ReactNode } from 'react';

import TicketEditRow from '../../components/Board/TicketEditRow';
import EmptyState from '../../components/Common/EmptyState';
import ListIllustration from '../../components/Common/ListIllustration';
import QueryBoundary from '../../components/Common/QueryBoundary';
import QueryList from '../../components/Common/QueryList';
import Screen from '../../components/Common/Screen';
import StackHeader from '../../components/Common/StackHeader';
import { useTicket, useTicketEdits } from '../../hooks/Board/useTicket';
import type { ScreenProps } from '../../types/routes';

export default function TicketActivityScreen({ route }: ScreenProps<'TicketActivity'>): ReactNode {
  const ticketQuery = useTicket(route.params.ticketId);
  const query = useTicketEdits(route.params.ticketId);
  return (
    <Screen header={<StackHeader title="Activity" subtitle={ticketQuery.data?.title} />}>
      <QueryBoundary query={ticketQuery}>
        {({ id, projectId, createdBy, createdAt }) => {
          const creation =
            createdBy && createdAt && !query.hasNextPage
              ? [{ id, authorId: createdBy, createdAt, changes: [] }]
              : [];
          return (
            <QueryList
              query={query}
              rows={[...(query.data ?? []), ...creation]}
              keyExtractor={(edit) => edit.id}
              renderItem={({ item }) => <TicketEditRow projectId={projectId} edit={item} />}
              emptyState={
                <EmptyState
                  illustration={<ListIllustration icon="history" />}
                  title="No changes yet"
                  message="Each edit appears here with its earlier value."
                />
              }
            />
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
