import { type ReactNode, useState } from 'react';

import type { InventoryCategoryResponse } from '../../api/generated';
import ButtonRow from '../../components/Common/ButtonRow';
import DeleteButton from '../../components/Common/DeleteButton';
import EmptyState from '../../components/Common/EmptyState';
import FloatingActionButton from '../../components/Common/FloatingActionButton';
import IconTile from '../../components/Common/IconTile';
import ListIllustration from '../../components/Common/ListIllustration';
import QueryList from '../../components/Common/QueryList';
import Screen from '../../components/Common/Screen';
import StackHeader from '../../components/Common/StackHeader';
import CategorySheet from '../../components/Inventory/CategorySheet';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useCategories, useDeleteCategory } from '../../hooks/Inventory/useCategories';
import { formatCount, joinDetails } from '../../utils/text';

export default function InventoryCategoriesScreen(): ReactNode {
  const query = useCategories();
  const deleteCategory = useDeleteCategory();
  const sheet = useDisclosure();
  const [editedCategory, setEditedCategory] = useState<InventoryCategoryResponse>();

  function openForm(category?: InventoryCategoryResponse): void {
    setEditedCategory(category);
    sheet.open();
  }

  return (
    <Screen header={<StackHeader title="Categories" subtitle="Inventory" />}>
      <QueryList
        query={query}
        rows={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item: category }) => (
          <ButtonRow
            title={category.name}
            subtitle={joinDetails(
              formatCount(category.itemCount, 'item'),
              category.archivedCount > 0 && `${category.archivedCount} archived`,
            )}
            leading={<IconTile icon="shape-outline" />}
            onPress={() => openForm(category)}
            hasChevron
            button={
              category.itemCount + category.archivedCount === 0 && (
                <DeleteButton
                  name={category.name}
                  message="This category has no items."
                  onConfirm={() => deleteCategory.mutate(category.id)}
                />
              )
            }
          />
        )}
        emptyState={
          <EmptyState
            illustration={<ListIllustration icon="shape-outline" />}
            title="No categories yet"
            message="Categories group the items in your inventory."
            action={{ label: 'New category', icon: 'plus', onPress: openForm }}
          />
        }
      />
      {Boolean(query.data?.length) && (
        <FloatingActionButton label="New category" onPress={openForm} />
      )}
      {sheet.isOpen && <CategorySheet category={editedCategory} onClose={sheet.close} />}
    </Screen>
  );
}
