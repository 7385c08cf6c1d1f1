import type { ImportRoutes } from '../../types/routes/imports';
import type { ScreenMap } from '../ScreenStack';

export const importScreens: ScreenMap<ImportRoutes> = {};
