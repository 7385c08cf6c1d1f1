import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryKey,
  queryOptions,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';

import {
  getMessage,
  listChannels,
  listMessages,
  type ListMessagesParams,
  type MessagePage,
  type MessageResponse,
} from '../../api/generated';
import { fetchAllPages } from '../../api/pagination';
import type { ConversationKey } from '../../types/chat';

// Less than a page, so that the first page always has the message that the user opened.
const CONTEXT_MESSAGE_COUNT = 20;

export type PagePosition = Pick<ListMessagesParams, 'cursor' | 'afterNumber'>;
export type MessageHistory = InfiniteData<MessagePage, PagePosition>;

// Message events are absent from every `refreshOn` here: `applyChatEvent` writes them in.
export const channelsQuery = queryOptions({
  queryKey: ['channels'],
  async queryFn({ client, signal }) {
    const channels = await fetchAllPages((params) => listChannels(params, { signal }));
    // The messages of a channel that the user has lost must not stay on the phone.
    client.removeQueries({
      queryKey: ['messages'],
      type: 'inactive',
      predicate: ({ queryKey }) => !channels.some(({ id }) => id === queryKey[1]),
    });
    return channels;
  },
  meta: { refreshOn: ['channel.changed', 'channel.read'] },
});

export function getHistoryKey({ channelId, threadId }: ConversationKey): QueryKey {
  return ['messages', channelId, 'history', threadId];
}

export function getMessageKey(channelId: string, messageId: string): QueryKey {
  return ['messages', channelId, 'detail', messageId];
}

/** The history from its newest message, or from around the message numbered `anchorNumber`. */
export function createHistoryQuery(
  { channelId, threadId }: ConversationKey,
  anchorNumber: number | null,
): UseInfiniteQueryOptions<MessagePage, Error, MessageResponse[], QueryKey, PagePosition> {
  const isAnchored = anchorNumber !== null;
  const initialPageParam: PagePosition = isAnchored
    ? { afterNumber: Math.max(0, anchorNumber - CONTEXT_MESSAGE_COUNT) }
    : {};
  return infiniteQueryOptions({
    queryKey: [...getHistoryKey({ channelId, threadId }), anchorNumber] as QueryKey,
    queryFn: ({ pageParam, signal }) =>
      listMessages(channelId, { ...pageParam, threadId }, { signal }),
    initialPageParam,
    getNextPageParam: ({ nextCursor }): PagePosition | null =>
      nextCursor ? { cursor: nextCursor } : null,
    getPreviousPageParam: ({ hasNewer, items }): PagePosition | null =>
      hasNewer ? { afterNumber: items[0]?.number } : null,
    select: listOldestFirst,
    meta: { refreshOn: ['channel.changed'], recordId: channelId, isPersisted: !isAnchored },
    ...(isAnchored && { gcTime: 0 }),
  });
}

export function createMessageQuery(
  channelId: string,
  messageId: string,
): UseQueryOptions<MessageResponse> {
  return {
    queryKey: getMessageKey(channelId, messageId),
    queryFn: ({ signal }) => getMessage(messageId, { signal }),
    meta: { refreshOn: ['channel.changed'], recordId: channelId },
  };
}

function listOldestFirst({ pages }: MessageHistory): MessageResponse[] {
  return pages.flatMap(({ items }) => items).reverse();
}
