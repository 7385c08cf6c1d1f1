import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import InventoryFilterBar, { type InventoryFilter } from './InventoryFilterBar';
import InventoryItemRow from './InventoryItemRow';
import type { InventoryCategoryTotals } from '../../api/generated';
import { spacing } from '../../config/theme';
import { useDebouncedValue } from '../../hooks/Common/useDebouncedValue';
import { useInventoryItems } from '../../hooks/Inventory/useInventory';
import { groupItemsByCategory } from '../../utils/inventory';
import { formatCount } from '../../utils/text';
import EmptyState from '../Common/EmptyState';
import ListIllustration from '../Common/ListIllustration';
import QueryList from '../Common/QueryList';
import SearchField from '../Common/SearchField';
import SectionHeader from '../Common/SectionHeader';

interface InventoryListProps {
  categories: readonly InventoryCategoryTotals[];
  isInitiallyLowStock: boolean;
}

export default function InventoryList({
  categories,
  isInitiallyLowStock,
}: InventoryListProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [chosenFilter, setFilter] = useState<InventoryFilter>({
    categoryId: null,
    isLowStock: isInitiallyLowStock,
    isArchived: false,
  });
  // The chosen category may have been deleted since.
  const filter = {
    ...chosenFilter,
    categoryId: categories.find(({ id }) => id === chosenFilter.categoryId)?.id ?? null,
  };
  const searchQuery = useDebouncedValue(searchText.trim());
  const query = useInventoryItems({ ...filter, query: searchQuery });

  function renderCategoryHeader(name: string): ReactElement {
    const countField = filter.isLowStock
      ? 'lowStockCount'
      : filter.isArchived
        ? 'archivedCount'
        : 'itemCount';
    const count = categories.find((category) => category.name === name)?.[countField];
    return (
      <SectionHeader
        title={name}
        detail={count && !searchQuery ? formatCount(count, 'item') : undefined}
        fill="background"
      />
    );
  }

  return (
    <>
      <SearchField
        placeholder="Search by name or SKU"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <InventoryFilterBar filter={filter} categories={categories} onChange={setFilter} />
      <QueryList
        query={query}
        rows={groupItemsByCategory(query.data ?? [])}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item }) =>
          typeof item === 'string' ? renderCategoryHeader(item) : <InventoryItemRow item={item} />
        }
        emptyState={
          filter.isLowStock && !searchQuery ? (
            <EmptyState
              illustration={<ListIllustration icon="check" />}
              title="Nothing is running low"
              message="Items appear here at or below their reorder level."
            />
          ) : (
            <EmptyState
              illustration={<ListIllustration icon="magnify" />}
              title="No matching items"
              message="Try another name, SKU or filter."
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
