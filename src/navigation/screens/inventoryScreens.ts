import type { InventoryRoutes } from '../../types/routes/inventory';
import type { ScreenMap } from '../ScreenStack';

export const inventoryScreens: ScreenMap<InventoryRoutes> = {};
