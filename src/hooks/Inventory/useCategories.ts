import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  createInventoryCategory,
  deleteInventoryCategory,
  type InventoryCategoryResponse,
  type InventoryCategoryTotals,
  listInventoryCategories,
  renameInventoryCategory,
} from '../../api/generated';
import { createInventoryCategoryBody } from '../../api/generated/requestSchemas';
import { fetchAllPages } from '../../api/pagination';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';

export function useCategories(): UseQueryResult<InventoryCategoryTotals[]> {
  return useQuery({
    queryKey: ['inventoryCategories'],
    queryFn: ({ signal }) => fetchAllPages((params) => listInventoryCategories(params, { signal })),
    meta: { refreshOn: ['inventory.changed'] },
  });
}

export function useCategoryForm(
  category: InventoryCategoryResponse | undefined,
  onSaved: (category: InventoryCategoryResponse) => void,
): SchemaForm<typeof createInventoryCategoryBody> {
  return useApiForm({
    schema: createInventoryCategoryBody,
    defaultValues: { name: category?.name ?? '' },
    mutationFn: (values) =>
      category ? renameInventoryCategory(category.id, values) : createInventoryCategory(values),
    changes: ['inventory.changed'],
    onSaved,
  });
}

export function useDeleteCategory(): ApiMutation<string, void> {
  return useApiMutation({
    mutationFn: deleteInventoryCategory,
    changes: ['inventory.changed'],
    successMessage: 'Category deleted',
  });
}
