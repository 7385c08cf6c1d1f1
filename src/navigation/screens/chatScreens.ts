import type { ChatRoutes } from '../../types/routes/chat';
import ChannelDetailsScreen from '../../views/Chat/ChannelDetailsScreen';
import ChannelFilesScreen from '../../views/Chat/ChannelFilesScreen';
import ChannelFormScreen from '../../views/Chat/ChannelFormScreen';
import ChannelMembersScreen from '../../views/Chat/ChannelMembersScreen';
import ChannelScreen from '../../views/Chat/ChannelScreen';
import MessageReportsScreen from '../../views/Chat/MessageReportsScreen';
import NewConversationScreen from '../../views/Chat/NewConversationScreen';
import ReportMessageScreen from '../../views/Chat/ReportMessageScreen';
import ThreadScreen from '../../views/Chat/ThreadScreen';
import HuddleScreen from '../../views/Huddles/HuddleScreen';
import type { ScreenMap } from '../ScreenStack';

export const chatScreens: ScreenMap<ChatRoutes> = {
  Channel: { component: ChannelScreen },
  Thread: { component: ThreadScreen },
  ChannelForm: { component: ChannelFormScreen, isForm: true },
  NewConversation: { component: NewConversationScreen, isForm: true },
  ChannelDetails: { component: ChannelDetailsScreen },
  ChannelMembers: { component: ChannelMembersScreen },
  ChannelFiles: { component: ChannelFilesScreen },
  ReportMessage: { component: ReportMessageScreen, isForm: true },
  MessageReports: { component: MessageReportsScreen },
  Huddle: { component: HuddleScreen, isForm: true },
};
