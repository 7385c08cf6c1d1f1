import type { QueryClient } from '@tanstack/react-query';

import { countNewMessage, findCachedChannel } from './channelCache';
import { storeMessage } from './messageCache';
import { channelsQuery } from './queries';
import type { EventResponse, MessageResponse } from '../../api/generated';
import { refreshMatchingQueries } from '../queryClient';

/** Writes the record of a message event to the cache. A new message needs no request. */
export function applyChatEvent(
  queryClient: QueryClient,
  { type, message }: EventResponse,
  userId: string,
): void {
  if (!message) {
    return;
  }
  storeMessage(queryClient, message);
  if (type === 'message.created') {
    countNewMessage(queryClient, message, userId);
  } else if (canChangeChannelRow(queryClient, message)) {
    void refreshMatchingQueries(
      queryClient,
      ({ queryKey }) => queryKey[0] === channelsQuery.queryKey[0],
    );
  }
}

/** An edit or deletion matters to the list if the message is the last one, or unread. */
function canChangeChannelRow(queryClient: QueryClient, message: MessageResponse): boolean {
  if (message.threadId || !(message.editedAt ?? message.deletedAt)) {
    return false;
  }
  const channel = findCachedChannel(queryClient, message.channelId);
  if (!channel || queryClient.isFetching(channelsQuery) > 0) {
    return true;
  }
  return message.id === channel.lastMessage?.id || message.number > channel.lastReadNumber;
}
