import type { SalesRoutes } from '../../types/routes/sales';
import type { ScreenMap } from '../ScreenStack';

export const salesScreens: ScreenMap<SalesRoutes> = {};
