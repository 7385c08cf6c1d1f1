import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import StockBadge from './StockBadge';
import type { InventoryItemResponse } from '../../api/generated';
import { colors, layout, spacing } from '../../config/theme';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import { formatQuantity } from '../../utils/inventory';
import { joinDetails } from '../../utils/text';
import AppText from '../Common/AppText';
import ListRow from '../Common/ListRow';
import PressableRow from '../Common/PressableRow';

// A longer number beside the badge would leave the name no room.
const MAX_INLINE_QUANTITY = 99_999;

interface InventoryItemRowProps {
  item: InventoryItemResponse;
}

export default memo(function InventoryItemRow({ item }: InventoryItemRowProps): ReactNode {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const details = joinDetails(item.sku, `Reorder at ${item.reorderLevel.toLocaleString()}`);
  const handlePress = (): void => navigation.navigate('InventoryItemDetail', { itemId: item.id });
  if (isLargeText || item.quantity > MAX_INLINE_QUANTITY) {
    return (
      <PressableRow style={[styles.row, styles.stackedRow]} onPress={handlePress}>
        <View style={layout.fill}>
          <AppText variant="bodyMedium" numberOfLines={1}>
            {item.name}
          </AppText>
          <AppText variant="label" color="textMuted" numberOfLines={1}>
            {details}
          </AppText>
          <View style={[layout.spreadRow, styles.stock]}>
            <AppText variant="bodyStrong" isTabular>
              {formatQuantity(item.quantity, item.unit)}
            </AppText>
            <StockBadge item={item} />
          </View>
        </View>
      </PressableRow>
    );
  }
  return (
    <ListRow
      title={item.name}
      subtitle={details}
      hasChevron
      style={styles.row}
      onPress={handlePress}
      trailing={
        <>
          <StockBadge item={item} />
          <View style={styles.quantity}>
            <AppText variant="headline" isTabular>
              {item.quantity.toLocaleString()}
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.unit}>
              {item.unit}
            </AppText>
          </View>
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: colors.border },
  stackedRow: { paddingVertical: spacing.md },
  stock: { flexWrap: 'wrap', marginTop: spacing.xs },
  quantity: { alignItems: 'flex-end', minWidth: 32 },
  unit: { maxWidth: 64 },
});
