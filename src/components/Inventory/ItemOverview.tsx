import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import StockBadge from './StockBadge';
import type { InventoryItemResponse } from '../../api/generated';
import { layout, spacing } from '../../config/theme';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { formatQuantity } from '../../utils/inventory';
import { formatDecimal } from '../../utils/money';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import Divider from '../Common/Divider';
import PropertyRow from '../Common/PropertyRow';
import RowGroup from '../Common/RowGroup';

interface ItemOverviewProps {
  item: InventoryItemResponse;
}

export default function ItemOverview({ item }: ItemOverviewProps): ReactNode {
  const formatAmount = useFormatMoney();
  const figures = {
    Committed: item.committedQuantity,
    Available: item.availableQuantity,
    'Reorder at': item.reorderLevel,
  };
  return (
    <View style={layout.screenContent}>
      <AppText role="heading" variant="title">
        {item.name}
      </AppText>
      <Card>
        <View style={layout.spreadRow}>
          <AppText variant="label" color="textMuted">
            On hand
          </AppText>
          <StockBadge item={item} />
        </View>
        <View accessible style={styles.onHand}>
          <AppText
            variant="display"
            numberOfLines={1}
            adjustsFontSizeToFit
            isTabular
            style={layout.shrink}
          >
            {item.quantity.toLocaleString()}
          </AppText>
          <AppText color="textMuted">{item.unit}</AppText>
        </View>
        <Divider />
        <View style={styles.figures}>
          {Object.entries(figures).map(([label, quantity]) => (
            <View
              key={label}
              accessible
              aria-label={`${label}: ${formatQuantity(quantity, item.unit)}`}
            >
              <AppText variant="caption" color="textMuted">
                {label}
              </AppText>
              <AppText
                variant="bodyMedium"
                color={quantity < 0 ? 'danger' : 'textPrimary'}
                isTabular
              >
                {quantity.toLocaleString()}
              </AppText>
            </View>
          ))}
        </View>
        {item.committedQuantity > 0 && (
          <AppText variant="caption" color="textMuted">
            Signed quotations and issued invoices commit stock until it’s delivered.
          </AppText>
        )}
      </Card>
      <RowGroup>
        <PropertyRow label="SKU" value={item.sku} />
        <PropertyRow label="Category" value={item.categoryName} />
        {item.salePrice && <PropertyRow label="Sale price" value={formatAmount(item.salePrice)} />}
        {item.taxPct && <PropertyRow label="Tax" value={`${formatDecimal(item.taxPct)}%`} />}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  onHand: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
});
