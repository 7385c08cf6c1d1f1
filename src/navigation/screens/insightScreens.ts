import type { InsightRoutes } from '../../types/routes/insights';
import FigureRowsScreen from '../../views/Dashboards/FigureRowsScreen';
import SearchScreen from '../../views/Search/SearchScreen';
import type { ScreenMap } from '../ScreenStack';

export const insightScreens: ScreenMap<Omit<InsightRoutes, 'Dashboard'>> = {
  FigureRows: { component: FigureRowsScreen },
  Search: { component: SearchScreen },
};
