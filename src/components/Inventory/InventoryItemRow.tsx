import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import StockBadge from './StockBadge';
import type { InventoryItemResponse } from '../../api/generated';
import { colors } from '../../config/theme';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { joinDetails } from '../../utils/text';
import AppText from '../Common/AppText';
import ListRow from '../Common/ListRow';

interface InventoryItemRowProps {
  item: InventoryItemResponse;
}

export default memo(function InventoryItemRow({ item }: InventoryItemRowProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={item.name}
      subtitle={joinDetails(item.sku, `Reorder at ${item.reorderLevel.toLocaleString()}`)}
      hasChevron
      style={styles.row}
      onPress={() => navigation.navigate('InventoryItemDetail', { itemId: item.id })}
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
  quantity: { alignItems: 'flex-end', minWidth: 32 },
  unit: { maxWidth: 64 },
});
