import { formatIsoDate } from './dates';
import type { MessageResponse } from '../api/generated';
import type { PendingMessage } from '../types/chat';

const GROUP_INTERVAL_MS = 5 * 60_000;
// This many rows are in view when the list is at its end, also on a small phone.
const VISIBLE_ROW_COUNT = 4;

export type MessageListRow = { key: string } & (
  | { type: 'intro' }
  | { type: 'day'; date: string }
  | { type: 'unread' }
  | { type: 'replies'; replyCount: number }
  | { type: 'message'; message: MessageResponse; hasHeader: boolean }
  | { type: 'pending'; entry: PendingMessage }
);

interface MessageRowSources {
  /** Oldest first. */
  messages: readonly MessageResponse[];
  pendingMessages: readonly PendingMessage[];
  userId: string;
  /** The read position when the channel was opened, or null if nothing was unread. */
  lastReadNumber: number | null;
  /** The message that the list opens at, which always shows its author. */
  anchorNumber: number | null;
  /** Whether `messages` begin with the channel's first message. */
  isChannelStart?: boolean;
  threadRoot?: MessageResponse;
}

export function buildMessageRows({
  messages,
  pendingMessages,
  userId,
  lastReadNumber,
  anchorNumber,
  isChannelStart,
  threadRoot,
}: MessageRowSources): MessageListRow[] {
  const rows: MessageListRow[] = [];
  let currentDate: string | undefined;

  function addDayRow(createdAt: string, key: string): void {
    const date = formatIsoDate(createdAt);
    if (date !== currentDate) {
      currentDate = date;
      // Keyed by its first message, so that loading older ones does not move the scroll anchor.
      rows.push({ type: 'day', key: `day-${key}`, date });
    }
  }

  function addMessageRow(message: MessageResponse): void {
    const previousRow = rows.at(-1);
    const isGrouped =
      previousRow?.type === 'message' && isContinuation(previousRow.message, message);
    rows.push({
      type: 'message',
      key: message.id,
      message,
      hasHeader: !isGrouped || message.number === anchorNumber,
    });
  }

  if (isChannelStart && messages.length > 0) {
    rows.push({ type: 'intro', key: 'intro' });
  }
  if (threadRoot) {
    addDayRow(threadRoot.createdAt, threadRoot.id);
    addMessageRow(threadRoot);
    rows.push({ type: 'replies', key: 'replies', replyCount: threadRoot.replyCount });
  }
  const firstUnreadMessage = messages.find(
    ({ number, authorId, deletedAt }) =>
      number > (lastReadNumber ?? Infinity) && authorId !== userId && !deletedAt,
  );
  for (const message of messages) {
    addDayRow(message.createdAt, message.id);
    if (message === firstUnreadMessage) {
      rows.push({ type: 'unread', key: `unread-${message.id}` });
    }
    addMessageRow(message);
  }
  for (const entry of pendingMessages) {
    // The event of a message can arrive before the response that ends its outbox entry.
    if (!messages.some(({ clientId }) => clientId === entry.clientId)) {
      addDayRow(entry.createdAt, entry.clientId);
      rows.push({ type: 'pending', key: entry.clientId, entry });
    }
  }
  return rows;
}

/** Returns the row to open the list at, or undefined if its end shows every unread message. */
export function findUnreadIndex(rows: readonly MessageListRow[]): number | undefined {
  const index = rows.findIndex(({ type }) => type === 'unread');
  return index >= 0 && rows.length - index > VISIBLE_ROW_COUNT ? index : undefined;
}

/** Returns the row before the message `anchorId`, so that the message has some context. */
export function findAnchorIndex(
  rows: readonly MessageListRow[],
  anchorId: string | undefined,
): number | undefined {
  const index = rows.findIndex(({ key }) => key === anchorId);
  return index >= 0 ? Math.max(0, index - 1) : undefined;
}

function isContinuation(previous: MessageResponse, message: MessageResponse): boolean {
  return (
    previous.authorId === message.authorId &&
    Date.parse(message.createdAt) - Date.parse(previous.createdAt) < GROUP_INTERVAL_MS
  );
}
