import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import NextPageStatus from './NextPageStatus';
import QueryBoundary from './QueryBoundary';
import { sizes } from '../../config/theme';
import type { PagedQuery } from '../../hooks/Common/usePagedQuery';
import { usePullToRefresh } from '../../hooks/Common/usePullToRefresh';

interface QueryListProps<Row> extends Omit<FlashListProps<Row>, 'data'> {
  query: UseQueryResult<unknown> | PagedQuery<unknown>;
  /** The query's items, or rows derived from them, such as with section headers. */
  rows: readonly Row[] | undefined;
  emptyState: ReactNode;
  skeleton?: ReactNode;
}

/** A recycled list with every state of its query, pull to refresh and, if paged, more on scroll. */
export default function QueryList<Row>({
  query,
  rows = [],
  emptyState,
  skeleton,
  ...listProps
}: QueryListProps<Row>): ReactNode {
  const refreshProps = usePullToRefresh(query.refetch);
  const pagedQuery = 'fetchNextPage' in query ? query : undefined;

  function handleEndReached(): void {
    if (pagedQuery?.hasNextPage && !pagedQuery.isFetching) {
      void pagedQuery.fetchNextPage();
    }
  }

  return (
    <QueryBoundary<unknown> query={query} skeleton={skeleton}>
      {() =>
        rows.length === 0 ? (
          emptyState
        ) : (
          <FlashList
            data={rows}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            // Otherwise a new first row is added above the visible area.
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={<RefreshControl {...refreshProps} />}
            onEndReached={handleEndReached}
            ListFooterComponent={pagedQuery && <NextPageStatus query={pagedQuery} />}
            {...listProps}
          />
        )
      }
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: sizes.floatingButtonClearance } });
