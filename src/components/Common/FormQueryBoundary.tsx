import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import DetailSkeleton from './DetailSkeleton';
import ErrorState from './ErrorState';
import Screen from './Screen';
import StackHeader from './StackHeader';

interface FormQueryBoundaryProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  /** Returns a whole `FormScreen`. */
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading and error states in place of a form that starts from its data. */
export default function FormQueryBoundary<Data>({
  title,
  query,
  children,
}: FormQueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen header={<StackHeader title={title} backIcon="close" />}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <DetailSkeleton />
      )}
    </Screen>
  );
}
