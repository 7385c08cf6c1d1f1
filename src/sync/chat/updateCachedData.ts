import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Applies `update` to the loaded queries under `queryKey`. It must be idempotent: a response in
 * flight may predate the change, so `update` runs again on that response.
 */
export function updateCachedData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  function updateQuery(query: Query): void {
    const state = queryClient.getQueryState<Data>(query.queryKey);
    if (state?.data === undefined) {
      return;
    }
    const data = update(state.data);
    if (data === state.data) {
      return;
    }
    // One change does not make the rest of the data current, so its staleness is kept.
    queryClient.setQueryData(query.queryKey, data, { updatedAt: state.dataUpdatedAt });
    if (state.isInvalidated) {
      void queryClient.invalidateQueries(
        { queryKey: query.queryKey, exact: true },
        { cancelRefetch: false },
      );
    }
  }

  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    if (query.state.fetchStatus === 'fetching') {
      query.promise?.then(
        () => updateQuery(query),
        () => undefined,
      );
    }
    updateQuery(query);
  }
}
