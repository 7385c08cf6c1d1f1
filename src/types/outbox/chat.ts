export interface ChatOutboxPayloads {
  'message.create': { channelId: string; body: string };
}
