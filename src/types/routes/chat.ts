export type ChatRoutes = {
  Channel: { channelId: string; messageId?: string };
};
