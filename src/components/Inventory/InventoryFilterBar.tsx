import type { ReactNode } from 'react';

import type { InventoryCategoryTotals, ListInventoryItemsParams } from '../../api/generated';
import { sumCategoryCounts } from '../../utils/inventory';
import Chip from '../Common/Chip';
import ChipRow from '../Common/ChipRow';
import Icon from '../Common/Icon';
import SelectChip from '../Common/SelectChip';

export type InventoryFilter = Required<
  Pick<ListInventoryItemsParams, 'categoryId' | 'isLowStock' | 'isArchived'>
>;

interface InventoryFilterBarProps {
  filter: InventoryFilter;
  categories: readonly InventoryCategoryTotals[];
  onChange: (filter: InventoryFilter) => void;
}

export default function InventoryFilterBar({
  filter,
  categories,
  onChange,
}: InventoryFilterBarProps): ReactNode {
  const { categoryId, isLowStock, isArchived } = filter;
  const countedCategories = categories.filter(({ id }) => categoryId === null || id === categoryId);
  const archivedCount = sumCategoryCounts(countedCategories, 'archivedCount');
  return (
    <ChipRow>
      <Chip
        label="All"
        count={sumCategoryCounts(countedCategories, 'itemCount')}
        isSelected={!isLowStock && !isArchived}
        onPress={() => onChange({ categoryId, isLowStock: false, isArchived: false })}
      />
      <Chip
        label="Low stock"
        count={sumCategoryCounts(countedCategories, 'lowStockCount')}
        leading={<Icon name="alert-outline" size={16} color="warning" />}
        isSelected={isLowStock}
        onPress={() => onChange({ categoryId, isLowStock: !isLowStock, isArchived: false })}
      />
      <SelectChip
        title="Category"
        options={[
          { value: null, label: 'All categories' },
          ...categories.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={categoryId}
        isSelected={categoryId !== null}
        onChange={(id) => onChange({ ...filter, categoryId: id })}
      />
      {(archivedCount > 0 || isArchived) && (
        <Chip
          label="Archived"
          count={archivedCount}
          isSelected={isArchived}
          onPress={() => onChange({ categoryId, isLowStock: false, isArchived: !isArchived })}
        />
      )}
    </ChipRow>
  );
}
