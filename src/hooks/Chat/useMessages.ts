import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useMarkRead } from './useMarkRead';
import type { ChannelResponse, MessageResponse } from '../../api/generated';
import { createHistoryQuery, createMessageQuery } from '../../sync/chat/queries';
import type { PendingMessage } from '../../types/chat';
import { buildMessageRows, type MessageListRow } from '../../utils/messageRows';
import { useOutboxEntries } from '../Common/useOutbox';
import { useCurrentUser } from '../Common/useSession';

export type HistoryQuery = UseInfiniteQueryResult<MessageResponse[]>;

export function useMessage(
  channelId: string,
  messageId: string | null | undefined,
): UseQueryResult<MessageResponse> {
  return useQuery({
    ...createMessageQuery(channelId, messageId ?? ''),
    enabled: Boolean(messageId),
  });
}

/** Loads a channel or one of its threads as list rows, and marks what has loaded as read. */
export function useMessageRows(
  channel: ChannelResponse,
  threadId: string | null,
  anchorNumber: number | null,
): { history: HistoryQuery; rows: MessageListRow[] } {
  const userId = useCurrentUser().id;
  // Sharing compares by index, so each new message would give every other one a new identity.
  const history = useInfiniteQuery({
    ...createHistoryQuery({ channelId: channel.id, threadId }, anchorNumber),
    structuralSharing: false,
  });
  const threadRoot = useMessage(channel.id, threadId).data;
  const outboxEntries = useOutboxEntries(['message.create'], channel.id);
  const [lastReadNumber] = useState(
    !threadId && channel.unreadCount > 0 ? channel.lastReadNumber : null,
  );
  const { data: messages, hasNextPage: hasOlder, hasPreviousPage: hasNewer } = history;
  useMarkRead(channel, threadId, messages?.at(-1)?.number ?? 0);

  const rows = useMemo(
    () =>
      buildMessageRows({
        messages: messages ?? [],
        pendingMessages: hasNewer
          ? []
          : outboxEntries.filter((entry) => isShownIn(entry, threadId)),
        userId,
        lastReadNumber,
        anchorNumber,
        isChannelStart: !threadId && !hasOlder,
        threadRoot: hasOlder ? undefined : threadRoot,
      }),
    [
      messages,
      hasNewer,
      hasOlder,
      outboxEntries,
      threadId,
      userId,
      lastReadNumber,
      anchorNumber,
      threadRoot,
    ],
  );
  return { history, rows };
}

/** A refused reply also shows in the channel, where the user is sure to see it. */
function isShownIn({ payload, failureMessage }: PendingMessage, threadId: string | null): boolean {
  return payload.threadId === threadId || (threadId === null && failureMessage !== null);
}
