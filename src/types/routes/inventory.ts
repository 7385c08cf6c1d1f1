import type { InventoryItemResponse } from '../../api/generated';

export type InventoryRoutes = {
  Inventory: { isLowStock: boolean } | undefined;
  InventoryItemDetail: { itemId: string };
  InventoryItemForm: { item: InventoryItemResponse } | undefined;
  StockMovementForm: { item: InventoryItemResponse; action: StockAction };
  InventoryCategories: undefined;
};

export type StockAction = 'receive' | 'remove' | 'count';
