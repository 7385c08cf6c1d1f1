import type { ReactNode } from 'react';

import EmptyState from '../../components/Common/EmptyState';
import IconButton from '../../components/Common/IconButton';
import ListIllustration from '../../components/Common/ListIllustration';
import MenuButton from '../../components/Common/MenuButton';
import QueryBoundary from '../../components/Common/QueryBoundary';
import Screen from '../../components/Common/Screen';
import StackHeader from '../../components/Common/StackHeader';
import InventoryList from '../../components/Inventory/InventoryList';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useSpreadsheetActions } from '../../hooks/Imports/useSpreadsheetActions';
import { useCategories } from '../../hooks/Inventory/useCategories';
import type { ScreenProps } from '../../types/routes';
import { sumCategoryCounts } from '../../utils/inventory';
import { formatCount } from '../../utils/text';

export default function InventoryScreen({
  route,
  navigation,
}: ScreenProps<'Inventory'>): ReactNode {
  const canWrite = useHasPermission('write_inventory');
  const query = useCategories();
  const { importAction, exportAction } = useSpreadsheetActions('inventory_item');
  const itemCount = sumCategoryCounts(query.data ?? [], 'itemCount');
  const hasItems = itemCount + sumCategoryCounts(query.data ?? [], 'archivedCount') > 0;
  const addAction = {
    label: 'Add item',
    icon: 'plus',
    onPress: () => navigation.navigate('InventoryItemForm'),
  } as const;
  return (
    <Screen
      fill="surface"
      header={
        <StackHeader
          title="Inventory"
          subtitle={
            hasItems &&
            `${formatCount(itemCount, 'item')} in ${formatCount(query.data?.length ?? 0, 'category', 'categories')}`
          }
        >
          {canWrite && hasItems && <IconButton {...addAction} color="accentText" />}
          <MenuButton
            actions={[
              canWrite && {
                label: 'Manage categories',
                icon: 'shape-outline',
                onPress: () => navigation.navigate('InventoryCategories'),
              },
              importAction,
              hasItems && exportAction,
            ]}
          />
        </StackHeader>
      }
    >
      <QueryBoundary query={query}>
        {(categories) =>
          hasItems ? (
            <InventoryList
              categories={categories}
              isInitiallyLowStock={route.params?.isLowStock ?? false}
            />
          ) : (
            <EmptyState
              illustration={<ListIllustration icon="package-variant-closed" />}
              title={canWrite ? 'Track your stock' : 'No items yet'}
              message={
                canWrite
                  ? 'Add items with a reorder level, and see when they run low.'
                  : 'An admin or someone with the Operations role can add them.'
              }
              action={canWrite && addAction}
              secondaryAction={importAction}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
