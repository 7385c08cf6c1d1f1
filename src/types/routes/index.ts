import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes, AuthRoutes, PickerRoutes, SettingsRoutes } from './accounts';
import type { BoardRoutes } from './board';
import type { ChatRoutes } from './chat';
import type { DocumentRoutes } from './documents';
import type { ImportRoutes } from './imports';
import type { InsightRoutes } from './insights';
import type { InventoryRoutes } from './inventory';
import type { MeetingRoutes } from './meetings';
import type { SalesRoutes } from './sales';

export type TabRoutes = {
  Chat: undefined;
  Board: undefined;
  Meetings: undefined;
  Sales: undefined;
  More: undefined;
};

export type AppRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  MoreMenu: undefined;
} & AuthRoutes &
  PickerRoutes &
  AccountRoutes &
  SettingsRoutes &
  ChatRoutes &
  BoardRoutes &
  MeetingRoutes &
  SalesRoutes &
  InventoryRoutes &
  DocumentRoutes &
  ImportRoutes &
  InsightRoutes;

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;
