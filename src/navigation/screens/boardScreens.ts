import type { BoardRoutes } from '../../types/routes/board';
import type { ScreenMap } from '../ScreenStack';

export const boardScreens: ScreenMap<BoardRoutes> = {};
