import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import StockMovementRow from './StockMovementRow';
import type { InventoryItemResponse } from '../../api/generated';
import { layout } from '../../config/theme';
import { usePullToRefresh } from '../../hooks/Common/usePullToRefresh';
import { useStockMovements } from '../../hooks/Inventory/useInventory';
import AppText from '../Common/AppText';
import NextPageStatus from '../Common/NextPageStatus';
import QueryBoundary from '../Common/QueryBoundary';
import SectionHeader from '../Common/SectionHeader';

interface StockHistoryProps {
  item: InventoryItemResponse;
  /** Scrolls with the history, above it. */
  children: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export default function StockHistory({ item, children, onRefresh }: StockHistoryProps): ReactNode {
  const query = useStockMovements(item.id);
  const refreshProps = usePullToRefresh(() => Promise.all([onRefresh(), query.refetch()]));

  return (
    <FlashList
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item: movement }) => <StockMovementRow movement={movement} />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
      ListHeaderComponent={
        <>
          {children}
          <SectionHeader title="History" />
        </>
      }
      ListEmptyComponent={
        <QueryBoundary query={query}>
          {() => (
            <AppText variant="label" color="textMuted" align="center" style={layout.screenContent}>
              No stock has been received yet.
            </AppText>
          )}
        </QueryBoundary>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
    />
  );
}
