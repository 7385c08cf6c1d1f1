import type { ReactNode } from 'react';

import Button from './Button';
import type { PagedQuery } from '../../hooks/Common/usePagedQuery';

interface NextPageStatusProps {
  query: Pick<PagedQuery<unknown>, 'hasNextPage' | 'isFetching'> & { fetchNextPage: () => unknown };
}

/** Ends a list that has more pages. The button serves a failed fetch and screen readers. */
export default function NextPageStatus({ query }: NextPageStatusProps): ReactNode {
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      label="Show more"
      variant="text"
      isLoading={query.isFetching}
      onPress={query.fetchNextPage}
    />
  );
}
