import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';

import type {
  InventoryItemResponse,
  MovementKind,
  StockMovementResponse,
} from '../../api/generated';
import { layout } from '../../config/theme';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import { usePullToRefresh } from '../../hooks/Common/usePullToRefresh';
import { useStockMovements } from '../../hooks/Inventory/useInventory';
import type { IconName } from '../../types/icons';
import { formatDateTime } from '../../utils/dates';
import { MOVEMENT_LABELS } from '../../utils/inventory';
import { getFirstName, joinDetails } from '../../utils/text';
import AppText from '../Common/AppText';
import IconTile from '../Common/IconTile';
import ListRow from '../Common/ListRow';
import NextPageStatus from '../Common/NextPageStatus';
import QueryBoundary from '../Common/QueryBoundary';
import SectionHeader from '../Common/SectionHeader';

const MOVEMENT_ICONS: Record<MovementKind, IconName> = {
  opening: 'package-variant-closed',
  received: 'tray-arrow-down',
  removed: 'tray-arrow-up',
  counted: 'clipboard-check-outline',
  delivered: 'truck-outline',
};

interface StockHistoryProps {
  item: InventoryItemResponse;
  /** Scrolls with the history, above it. */
  children: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export default function StockHistory({ item, children, onRefresh }: StockHistoryProps): ReactNode {
  const query = useStockMovements(item.id);
  const getMemberName = useGetMemberName();
  const refreshProps = usePullToRefresh(() => Promise.all([onRefresh(), query.refetch()]));

  function renderMovement({
    kind,
    note,
    createdBy,
    createdAt,
    quantityChange,
    quantityAfter,
  }: StockMovementResponse): ReactElement {
    const author = joinDetails(getFirstName(getMemberName(createdBy)), formatDateTime(createdAt));
    return (
      <ListRow
        accessible
        title={MOVEMENT_LABELS[kind]}
        subtitle={note ? `${note}\n${author}` : author}
        subtitleLineCount={0}
        leading={<IconTile icon={MOVEMENT_ICONS[kind]} color="textSecondary" />}
        trailing={
          <View>
            <AppText
              variant="bodyStrong"
              align="right"
              color={quantityChange > 0 ? 'success' : 'textPrimary'}
              isTabular
            >
              {quantityChange < 0 ? '−' : '+'}
              {Math.abs(quantityChange).toLocaleString()}
            </AppText>
            <AppText variant="caption" align="right" color="textMuted" isTabular>
              {quantityAfter.toLocaleString()} after
            </AppText>
          </View>
        }
      />
    );
  }

  return (
    <FlashList
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item: movement }) => renderMovement(movement)}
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
