import { formatCount, getFirstName } from './text';
import type { ChannelResponse, HuddleResponse } from '../api/generated';
import type { PendingMessage } from '../types/chat';

/** The author shown for a message that the server posted. */
export const SYSTEM_AUTHOR_NAME = 'Crewlane';

export type ChannelListRow = { key: string } & (
  | { type: 'header'; title: string; detail?: string }
  | { type: 'channel'; channel: ChannelResponse }
  | { type: 'huddle'; channel: ChannelResponse; huddle: HuddleResponse }
  | { type: 'unsent'; entry: PendingMessage }
);

export function getOtherMemberIds(channel: ChannelResponse, userId: string): string[] {
  return channel.memberIds.filter((memberId) => memberId !== userId);
}

/** Returns the other person of a one-to-one conversation. */
export function getCounterpartId(channel: ChannelResponse, userId: string): string | undefined {
  const otherIds = getOtherMemberIds(channel, userId);
  return channel.isDirect && otherIds.length === 1 ? otherIds[0] : undefined;
}

/** Returns "#sales", "Priya Nair" or "Jonas, Priya". */
export function formatChannelLabel(
  channel: ChannelResponse,
  userId: string,
  getName: (userId: string) => string,
): string {
  if (!channel.isDirect) {
    return `#${channel.name}`;
  }
  const names = getOtherMemberIds(channel, userId).map(getName).sort();
  return (names.length > 1 ? names.map(getFirstName) : names).join(', ');
}

export function describeChannelAccess({ isPrivate }: ChannelResponse): string {
  return isPrivate ? 'Only the people in it can read it' : 'Open to the whole workspace';
}

export function isChannelUnread(channel: ChannelResponse): boolean {
  return (
    !channel.isArchived &&
    (channel.mentionCount > 0 || (channel.unreadCount > 0 && !channel.isMuted))
  );
}

/** Counts the unread messages addressed to the user: mentions, and direct messages. */
export function countAddressedMessages(channels: readonly ChannelResponse[]): number {
  return channels
    .filter(isChannelUnread)
    .reduce(
      (sum, channel) =>
        sum + (channel.isDirect && !channel.isMuted ? channel.unreadCount : channel.mentionCount),
      0,
    );
}

export function sortByActivity(channels: readonly ChannelResponse[]): ChannelResponse[] {
  const getActivityTime = (channel: ChannelResponse): number =>
    Date.parse((channel.lastMessage ?? channel).createdAt);
  return [...channels].sort((first, second) => getActivityTime(second) - getActivityTime(first));
}

export function buildChannelRows(
  channels: readonly ChannelResponse[],
  huddles: readonly HuddleResponse[],
  pendingMessages: readonly PendingMessage[],
): ChannelListRow[] {
  const rows = huddles.flatMap((huddle): ChannelListRow[] => {
    const channel = channels.find(({ id }) => id === huddle.channelId);
    return channel ? [{ type: 'huddle', key: huddle.id, channel, huddle }] : [];
  });
  // A refused message whose channel the user has lost has no other place to be copied from.
  const unsentMessages = pendingMessages.filter(
    ({ failureMessage, payload }) =>
      failureMessage !== null && !channels.some(({ id }) => id === payload.channelId),
  );
  rows.push(
    ...unsentMessages.map((entry) => ({ type: 'unsent' as const, key: entry.clientId, entry })),
  );
  const sortedChannels = sortByActivity(channels);
  for (const title of ['Unread', 'Channels', 'Direct messages', 'Archived']) {
    const sectionChannels = sortedChannels.filter((channel) => getSectionTitle(channel) === title);
    if (sectionChannels.length > 0) {
      const unreadCount = sectionChannels.reduce((sum, channel) => sum + channel.unreadCount, 0);
      rows.push({
        type: 'header',
        key: title,
        title,
        detail: title === 'Unread' ? formatUnreadCount(unreadCount) : undefined,
      });
      rows.push(
        ...sectionChannels.map((channel) => ({
          type: 'channel' as const,
          key: channel.id,
          channel,
        })),
      );
    }
  }
  return rows;
}

function getSectionTitle(channel: ChannelResponse): string {
  if (channel.isArchived) {
    return 'Archived';
  }
  if (isChannelUnread(channel)) {
    return 'Unread';
  }
  return channel.isDirect ? 'Direct messages' : 'Channels';
}

/** The server stops counting at 100. */
function formatUnreadCount(count: number): string {
  return count > 99 ? '99+ messages' : formatCount(count, 'message');
}
