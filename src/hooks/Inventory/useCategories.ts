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
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import type { PromptSubmission } from '../Common/usePromptForm';

export function useCategories(): UseQueryResult<InventoryCategoryTotals[]> {
  return useQuery({
    queryKey: ['inventoryCategories'],
    queryFn: ({ signal }) => fetchAllPages((params) => listInventoryCategories(params, { signal })),
    meta: { refreshOn: ['inventory.changed'] },
  });
}

export function createCategorySubmission(
  category: InventoryCategoryResponse | undefined,
  onSaved?: (categoryId: string) => void,
): PromptSubmission {
  return {
    schema: createInventoryCategoryBody.shape.name,
    async mutationFn(name) {
      const { id } = await (category
        ? renameInventoryCategory(category.id, { name })
        : createInventoryCategory({ name }));
      onSaved?.(id);
    },
    changes: ['inventory.changed'],
  };
}

export function useDeleteCategory(): ApiMutation<string, void> {
  return useApiMutation({
    mutationFn: deleteInventoryCategory,
    changes: ['inventory.changed'],
    successMessage: 'Category deleted',
  });
}
