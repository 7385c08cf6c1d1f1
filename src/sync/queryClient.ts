import { type Query, QueryClient } from '@tanstack/react-query';

import { ApiError } from '../api/errors';
import type { EventResponse } from '../api/generated';
import { addReconnectListener } from '../stores/connectionStore';

// Events keep data current. This covers values that change with time alone, such as "overdue".
const STALE_TIME_MS = 5 * 60_000;
const GARBAGE_COLLECTION_TIME_MS = 24 * 60 * 60_000;

/** An event, or a local mutation, which has no ids and so matches every query of its type. */
export type Change = Pick<EventResponse, 'type'> &
  Partial<Pick<EventResponse, 'recordId' | 'parentId'>>;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With networkMode 'always' an offline request fails at once instead of pausing.
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: GARBAGE_COLLECTION_TIME_MS,
        retry: (failureCount, error) =>
          failureCount === 0 && error instanceof ApiError && (error.status ?? 0) >= 500,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Returns a function that stops the retries. */
export function retryFailedQueriesOnReconnect(queryClient: QueryClient): () => void {
  return addReconnectListener(() =>
    queryClient.invalidateQueries(
      { predicate: (query) => query.state.status === 'error' },
      { cancelRefetch: false },
    ),
  );
}

/** Fetches again the queries whose `meta.refreshOn` matches one of `changes`. */
export async function refreshQueries(
  queryClient: QueryClient,
  changes: readonly Change[],
): Promise<void> {
  await refreshMatchingQueries(queryClient, (query) =>
    changes.some((change) => isAffectedBy(query, change)),
  );
}

export async function refreshMatchingQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean,
): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({ predicate });
  await Promise.all(queries.map((query) => refreshQuery(queryClient, query)));
}

async function refreshQuery(queryClient: QueryClient, query: Query): Promise<void> {
  // A response in flight may predate the change. Cancelling it would starve the query under a
  // steady stream of events, so the changes that arrive meanwhile share one later fetch.
  if (query.state.fetchStatus === 'fetching') {
    await query.promise?.catch(() => undefined);
  }
  await queryClient.invalidateQueries(
    { queryKey: query.queryKey, exact: true },
    { cancelRefetch: false },
  );
}

function isAffectedBy({ meta }: Query, { type, recordId, parentId }: Change): boolean {
  if (!meta?.refreshOn?.includes(type)) {
    return false;
  }
  return !meta.recordId || !recordId || meta.recordId === recordId || meta.recordId === parentId;
}
