import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import { useCategories } from '../../hooks/Inventory/useCategories';
import { sumCategoryCounts } from '../../utils/inventory';
import { formatCount, joinDetails } from '../../utils/text';
import IconTile from '../Common/IconTile';
import ListRow from '../Common/ListRow';
import StatusBadge from '../Common/StatusBadge';

export default function InventoryMenuRow(): ReactNode {
  const navigation = useAppNavigation();
  const categories = useCategories().data;
  const lowStockCount = sumCategoryCounts(categories ?? [], 'lowStockCount');
  const isLargeText = useIsLargeText();
  const summary = categories
    ? formatCount(sumCategoryCounts(categories, 'itemCount'), 'item')
    : 'Items and stock';
  const warning = lowStockCount > 0 && `${lowStockCount.toLocaleString()} low stock`;
  return (
    <ListRow
      title="Inventory"
      subtitle={joinDetails(summary, isLargeText && warning)}
      leading={<IconTile icon="package-variant-closed" fill="background" />}
      trailing={warning && !isLargeText && <StatusBadge label={warning} variant="warning" />}
      hasChevron
      onPress={() => navigation.navigate('Inventory')}
    />
  );
}
