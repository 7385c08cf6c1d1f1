import type { InsightRoutes } from '../../types/routes/insights';
import DashboardScreen from '../../views/Dashboards/DashboardScreen';
import FigureRowsScreen from '../../views/Dashboards/FigureRowsScreen';
import SearchScreen from '../../views/Search/SearchScreen';
import type { ScreenMap } from '../ScreenStack';

export const insightScreens: ScreenMap<InsightRoutes> = {
  Dashboard: { component: DashboardScreen },
  FigureRows: { component: FigureRowsScreen },
  Search: { component: SearchScreen },
};
