import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getInventoryItem,
  type InventoryItemResponse,
  listInventoryItems,
  type ListInventoryItemsParams,
  listStockMovements,
  type StockMovementResponse,
  updateInventoryItem,
} from '../../api/generated';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { type PagedQuery, usePagedQuery } from '../Common/usePagedQuery';

export function useInventoryItems(
  params: ListInventoryItemsParams,
): PagedQuery<InventoryItemResponse> {
  return usePagedQuery({
    queryKey: ['inventoryItems', params],
    fetchPage: (cursor, options) => listInventoryItems({ ...params, cursor }, options),
    meta: { refreshOn: ['inventory.changed'], isPersisted: !params.query },
    keepsPreviousData: true,
  });
}

export function useInventoryItem(itemId: string): UseQueryResult<InventoryItemResponse> {
  return useQuery({
    queryKey: ['inventoryItem', itemId],
    queryFn: ({ signal }) => getInventoryItem(itemId, { signal }),
    meta: { refreshOn: ['inventory.changed'] },
  });
}

export function useStockMovements(itemId: string): PagedQuery<StockMovementResponse> {
  return usePagedQuery({
    queryKey: ['stockMovements', itemId],
    fetchPage: (cursor, options) => listStockMovements(itemId, { cursor }, options),
    meta: { refreshOn: ['inventory.changed'], recordId: itemId },
  });
}

export function useSetItemArchived(itemId: string): ApiMutation<boolean, InventoryItemResponse> {
  return useApiMutation({
    mutationFn: (isArchived) => updateInventoryItem(itemId, { isArchived }),
    changes: ['inventory.changed'],
  });
}
