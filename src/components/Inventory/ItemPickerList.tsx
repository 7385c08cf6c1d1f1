import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { InventoryItemResponse } from '../../api/generated';
import { spacing } from '../../config/theme';
import { useDebouncedValue } from '../../hooks/Common/useDebouncedValue';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { useInventoryItems } from '../../hooks/Inventory/useInventory';
import { formatQuantity } from '../../utils/inventory';
import { joinDetails } from '../../utils/text';
import EmptyState from '../Common/EmptyState';
import ListIllustration from '../Common/ListIllustration';
import ListRow from '../Common/ListRow';
import QueryList from '../Common/QueryList';
import SearchField from '../Common/SearchField';

interface ItemPickerListProps {
  onSelect: (item: InventoryItemResponse) => void;
}

export default function ItemPickerList({ onSelect }: ItemPickerListProps): ReactNode {
  const formatAmount = useFormatMoney();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim());
  const query = useInventoryItems({ query: searchQuery });
  return (
    <>
      <SearchField
        placeholder="Search by name or SKU"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <QueryList
        query={query}
        rows={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={joinDetails(
              item.sku,
              `${formatQuantity(item.availableQuantity, item.unit)} available`,
            )}
            value={item.salePrice ? formatAmount(item.salePrice) : undefined}
            onPress={() => onSelect(item)}
          />
        )}
        emptyState={
          <EmptyState
            illustration={<ListIllustration icon="package-variant-closed" />}
            title={searchQuery ? 'No matching items' : 'No items yet'}
            message={
              searchQuery
                ? 'Try another name or SKU.'
                : 'Items that are added under More, Inventory appear here.'
            }
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
