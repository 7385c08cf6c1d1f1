import { SYSTEM_AUTHOR_NAME } from './channels';
import { formatPlainText } from './messageMarkup';
import { getFirstName } from './text';
import type { ChannelResponse, MessagePreview } from '../api/generated';

/** Returns the second line of a channel's row, such as "Elena: Shared Q2 forecast.xlsx". */
export function formatChannelPreview(
  { lastMessage, topic }: ChannelResponse,
  userId: string,
  getName: (userId: string) => string,
): string {
  if (!lastMessage) {
    return topic || 'No messages yet';
  }
  const { authorId, body } = lastMessage;
  const getShortName = (memberId: string): string => getFirstName(getName(memberId));
  const authorName = authorId ? getShortName(authorId) : SYSTEM_AUTHOR_NAME;
  const text =
    formatPlainText(body, getShortName).replace(/\s+/g, ' ') || describeContent(lastMessage);
  return [authorId === userId ? 'You' : authorName, text].filter(Boolean).join(': ');
}

function describeContent({ kind, attachmentName, cardType }: MessagePreview): string {
  if (kind === 'huddle') {
    return 'Started a huddle';
  }
  return `Shared ${attachmentName ?? `${cardType === 'invoice' ? 'an' : 'a'} ${cardType}`}`;
}
