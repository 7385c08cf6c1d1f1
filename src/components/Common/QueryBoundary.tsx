import type { ReactNode } from 'react';

import ErrorState from './ErrorState';
import ListSkeleton from './ListSkeleton';
import { isAccessError } from '../../api/errors';

interface QueryBoundaryProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The loading, error, offline and no-permission states of a query. Cached data shows first. */
export default function QueryBoundary<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined && !isAccessError(query.error)) {
    return children(query.data);
  }
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
