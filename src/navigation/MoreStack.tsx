import type { ReactNode } from 'react';

import ScreenStack from './ScreenStack';
import DashboardScreen from '../views/Dashboards/DashboardScreen';
import DocumentsScreen from '../views/Documents/DocumentsScreen';
import InventoryScreen from '../views/Inventory/InventoryScreen';
import MoreScreen from '../views/More/MoreScreen';

const screens = {
  MoreMenu: { component: MoreScreen },
  Inventory: { component: InventoryScreen },
  Documents: { component: DocumentsScreen },
  Dashboard: { component: DashboardScreen },
};

/** The tools that keep the tab bar. */
export default function MoreStack(): ReactNode {
  return <ScreenStack screens={screens} />;
}
