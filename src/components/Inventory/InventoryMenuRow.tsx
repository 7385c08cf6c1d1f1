import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useCategories } from '../../hooks/Inventory/useCategories';
import { sumCategoryCounts } from '../../utils/inventory';
import { formatCount } from '../../utils/text';
import IconTile from '../Common/IconTile';
import ListRow from '../Common/ListRow';
import StatusBadge from '../Common/StatusBadge';

export default function InventoryMenuRow(): ReactNode {
  const navigation = useAppNavigation();
  const categories = useCategories().data;
  const lowStockCount = sumCategoryCounts(categories ?? [], 'lowStockCount');
  return (
    <ListRow
      title="Inventory"
      subtitle={
        categories
          ? formatCount(sumCategoryCounts(categories, 'itemCount'), 'item')
          : 'Items and stock'
      }
      leading={<IconTile icon="package-variant-closed" fill="background" />}
      trailing={
        lowStockCount > 0 && (
          <StatusBadge label={`${lowStockCount.toLocaleString()} low stock`} variant="warning" />
        )
      }
      hasChevron
      onPress={() => navigation.navigate('Inventory')}
    />
  );
}
