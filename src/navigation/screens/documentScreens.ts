import type { DocumentRoutes } from '../../types/routes/documents';
import type { ScreenMap } from '../ScreenStack';

export const documentScreens: ScreenMap<DocumentRoutes> = {};
