export type InventoryRoutes = {
  Inventory: undefined;
  InventoryItemDetail: { itemId: string };
};
