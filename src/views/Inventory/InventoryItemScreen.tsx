import type { ReactNode } from 'react';

import ActionBar from '../../components/Common/ActionBar';
import Banner from '../../components/Common/Banner';
import Button from '../../components/Common/Button';
import DetailSkeleton from '../../components/Common/DetailSkeleton';
import IconButton from '../../components/Common/IconButton';
import MenuButton from '../../components/Common/MenuButton';
import QueryBoundary from '../../components/Common/QueryBoundary';
import Screen from '../../components/Common/Screen';
import StackHeader from '../../components/Common/StackHeader';
import ItemOverview from '../../components/Inventory/ItemOverview';
import StockHistory from '../../components/Inventory/StockHistory';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useInventoryItem, useSetItemArchived } from '../../hooks/Inventory/useInventory';
import type { ScreenProps } from '../../types/routes';

export default function InventoryItemScreen({
  route,
  navigation,
}: ScreenProps<'InventoryItemDetail'>): ReactNode {
  const { itemId } = route.params;
  const query = useInventoryItem(itemId);
  const canWrite = useHasPermission('write_inventory');
  const setArchived = useSetItemArchived(itemId);
  const item = query.data;
  const restoreAction = {
    label: 'Restore',
    isLoading: setArchived.isPending,
    onPress: () => setArchived.mutate(false),
  };
  return (
    <Screen
      header={
        <StackHeader title={item?.sku ?? 'Item'} subtitle="Inventory">
          {item && canWrite && (
            <IconButton
              icon="pencil-outline"
              label="Edit item"
              onPress={() => navigation.navigate('InventoryItemForm', { item })}
            />
          )}
          <MenuButton
            actions={[
              canWrite &&
                item?.isArchived === false && {
                  label: 'Archive item',
                  icon: 'archive-outline',
                  onPress: () => setArchived.mutate(true),
                },
            ]}
          />
        </StackHeader>
      }
      footer={
        canWrite &&
        item?.isArchived === false && (
          <ActionBar>
            <Button
              label="Count"
              variant="secondary"
              onPress={() => navigation.navigate('StockMovementForm', { item, action: 'count' })}
            />
            <Button
              label="Remove"
              variant="secondary"
              isDisabled={item.quantity === 0}
              onPress={() => navigation.navigate('StockMovementForm', { item, action: 'remove' })}
            />
            <Button
              label="Receive"
              onPress={() => navigation.navigate('StockMovementForm', { item, action: 'receive' })}
            />
          </ActionBar>
        )
      }
    >
      {item?.isArchived && (
        <Banner
          tone="warning"
          icon="archive-outline"
          title="This item is archived"
          message="It’s left out of lists and low-stock counts."
          action={canWrite ? restoreAction : undefined}
        />
      )}
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(loadedItem) => (
          <StockHistory item={loadedItem} onRefresh={query.refetch}>
            <ItemOverview item={loadedItem} />
          </StockHistory>
        )}
      </QueryBoundary>
    </Screen>
  );
}
