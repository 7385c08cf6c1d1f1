import type { QueryClient } from '@tanstack/react-query';

import { channelsQuery } from './queries';
import { updateCachedData } from './updateCachedData';
import type { ChannelResponse, MessageResponse } from '../../api/generated';
import { formatMention } from '../../utils/mentions';

export function findCachedChannel(
  queryClient: QueryClient,
  channelId: string,
): ChannelResponse | undefined {
  return queryClient.getQueryData(channelsQuery.queryKey)?.find(({ id }) => id === channelId);
}

export function addCachedChannel(queryClient: QueryClient, channel: ChannelResponse): void {
  updateCachedData<ChannelResponse[]>(queryClient, channelsQuery.queryKey, (channels) =>
    channels.some(({ id }) => id === channel.id) ? channels : [...channels, channel],
  );
}

export function updateCachedChannel(
  queryClient: QueryClient,
  channelId: string,
  update: (channel: ChannelResponse) => ChannelResponse,
): void {
  updateCachedData<ChannelResponse[]>(queryClient, channelsQuery.queryKey, (channels) =>
    channels.map((channel) => (channel.id === channelId ? update(channel) : channel)),
  );
}

/** Counts a new message in its channel's row. Call it in `number` order; a repeat is ignored. */
export function countNewMessage(
  queryClient: QueryClient,
  message: MessageResponse,
  userId: string,
): void {
  updateCachedChannel(queryClient, message.channelId, (channel) => {
    const { id, number, authorId, kind, body, cardType, createdAt } = message;
    if (message.threadId || message.deletedAt || number <= (channel.lastMessage?.number ?? 0)) {
      return channel;
    }
    const isUnread = authorId !== userId && number > channel.lastReadNumber;
    return {
      ...channel,
      lastMessage: {
        id,
        number,
        authorId,
        kind,
        body,
        cardType,
        createdAt,
        attachmentName: message.attachments[0]?.name ?? null,
      },
      unreadCount: channel.unreadCount + Number(isUnread),
      mentionCount: channel.mentionCount + Number(isUnread && body.includes(formatMention(userId))),
    };
  });
}

/** Clears the counts if nothing follows `lastReadNumber`. Otherwise the server recounts them. */
export function storeReadPosition(
  queryClient: QueryClient,
  channelId: string,
  lastReadNumber: number,
): void {
  updateCachedChannel(queryClient, channelId, (channel) =>
    lastReadNumber < Math.max(channel.lastReadNumber, channel.lastMessage?.number ?? 0)
      ? channel
      : { ...channel, lastReadNumber, unreadCount: 0, mentionCount: 0 },
  );
}
