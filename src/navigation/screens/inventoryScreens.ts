import type { InventoryRoutes } from '../../types/routes/inventory';
import InventoryCategoriesScreen from '../../views/Inventory/InventoryCategoriesScreen';
import InventoryItemFormScreen from '../../views/Inventory/InventoryItemFormScreen';
import InventoryItemScreen from '../../views/Inventory/InventoryItemScreen';
import StockMovementFormScreen from '../../views/Inventory/StockMovementFormScreen';
import type { ScreenMap } from '../ScreenStack';

export const inventoryScreens: ScreenMap<Omit<InventoryRoutes, 'Inventory'>> = {
  InventoryItemDetail: { component: InventoryItemScreen },
  InventoryItemForm: { component: InventoryItemFormScreen, isForm: true },
  StockMovementForm: { component: StockMovementFormScreen, isForm: true },
  InventoryCategories: { component: InventoryCategoriesScreen },
};
