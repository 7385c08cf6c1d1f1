import { createDrawerNavigator, type DrawerNavigationOptions } from '@react-navigation/drawer';
import type { ReactNode } from 'react';

import AccountDrawer from './AccountDrawer';
import NavigationRoot from './NavigationRoot';
import WorkspaceStack from './WorkspaceStack';
import { colors } from '../config/theme';
import { EventStreamContext } from '../hooks/Common/useEventStream';
import { useWorkspaceSync } from '../hooks/Workspaces/useWorkspaceSync';
import type { WorkspaceIdentity } from '../sync/WorkspaceSync';

const DRAWER_OPTIONS: DrawerNavigationOptions = {
  headerShown: false,
  drawerPosition: 'right',
  drawerType: 'front',
  drawerStyle: { width: 304, backgroundColor: colors.background },
  overlayColor: colors.scrimSheet,
  // An edge swipe would compete with the board. A swipe still closes the open drawer.
  swipeEdgeWidth: 0,
};

const Drawer = createDrawerNavigator();

interface WorkspaceNavigatorProps {
  identity: WorkspaceIdentity;
  onReady: () => void;
}

export default function WorkspaceNavigator({
  identity,
  onReady,
}: WorkspaceNavigatorProps): ReactNode {
  const sync = useWorkspaceSync(identity);
  if (!sync) {
    return null;
  }
  return (
    <EventStreamContext value={sync.eventStream}>
      <NavigationRoot queryClient={sync.queryClient} onReady={onReady}>
        <Drawer.Navigator
          screenOptions={DRAWER_OPTIONS}
          drawerContent={(props) => <AccountDrawer {...props} />}
        >
          <Drawer.Screen name="Workspace" component={WorkspaceStack} />
        </Drawer.Navigator>
      </NavigationRoot>
    </EventStreamContext>
  );
}
