import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import MoreStack from './MoreStack';
import TabBar from './TabBar';
import {
  useNotificationToasts,
  useTappedNotification,
} from '../hooks/Notifications/useNotificationDelivery';
import type { TabRoutes } from '../types/routes';
import BoardScreen from '../views/Board/BoardScreen';
import ChannelListScreen from '../views/Chat/ChannelListScreen';
import MeetingListScreen from '../views/Meetings/MeetingListScreen';
import SalesScreen from '../views/Sales/SalesScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

export default function TabNavigator(): ReactNode {
  useNotificationToasts();
  useTappedNotification();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Chat" component={ChannelListScreen} />
      <Tab.Screen name="Board" component={BoardScreen} />
      <Tab.Screen name="Meetings" component={MeetingListScreen} />
      <Tab.Screen name="Sales" component={SalesScreen} />
      <Tab.Screen name="More" component={MoreStack} />
    </Tab.Navigator>
  );
}
