import type { ReactNode } from 'react';

import { accountScreens, settingsScreens } from './screens/accountScreens';
import { boardScreens } from './screens/boardScreens';
import { chatScreens } from './screens/chatScreens';
import { documentScreens } from './screens/documentScreens';
import { importScreens } from './screens/importScreens';
import { insightScreens } from './screens/insightScreens';
import { inventoryScreens } from './screens/inventoryScreens';
import { meetingScreens } from './screens/meetingScreens';
import { salesScreens } from './screens/salesScreens';
import ScreenStack from './ScreenStack';
import TabNavigator from './TabNavigator';
import HuddleHost from '../components/Huddles/HuddleHost';
import { useAccountRefresh } from '../hooks/Workspaces/useAccountRefresh';

const screens = {
  Tabs: { component: TabNavigator },
  ...accountScreens,
  ...settingsScreens,
  ...chatScreens,
  ...boardScreens,
  ...meetingScreens,
  ...salesScreens,
  ...inventoryScreens,
  ...documentScreens,
  ...importScreens,
  ...insightScreens,
};

export default function WorkspaceStack(): ReactNode {
  useAccountRefresh();
  return (
    <HuddleHost>
      <ScreenStack screens={screens} />
    </HuddleHost>
  );
}
