import type { MessageResponse } from '../../api/generated';

export type ChatRoutes = {
  Channel: { channelId: string; messageId?: string };
  Thread: { channelId: string; threadId: string };
  ChannelForm: { channelId: string } | undefined;
  NewConversation: undefined;
  ChannelDetails: { channelId: string };
  ChannelMembers: { channelId: string };
  ChannelFiles: { channelId: string };
  ReportMessage: { message: MessageResponse };
  MessageReports: undefined;
  /** With `nextChannelId`, it asks whether to leave the current call for that channel's. */
  Huddle: { nextChannelId?: string } | undefined;
};
