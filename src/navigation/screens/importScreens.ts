import type { ImportRoutes } from '../../types/routes/imports';
import ImportScreen from '../../views/Imports/ImportScreen';
import type { ScreenMap } from '../ScreenStack';

export const importScreens: ScreenMap<ImportRoutes> = {
  Import: { component: ImportScreen, isForm: true },
};
