import type { Draft } from '../types/chat';

export const MENTION_PATTERN = /<@([0-9a-f-]{36})>/g;

const MENTION_QUERY_PATTERN = /(?:^|\s)@((?:[^\s@][^\n@]{0,30})?)$/;

interface NamedMember {
  userId: string;
  displayName: string;
}

export function formatMention(userId: string): string {
  return `<@${userId}>`;
}

/** Returns the message body of `draft`, with an id in place of each "@Name" of `members`. */
export function encodeMentions(draft: Draft, members: readonly NamedMember[]): string {
  const text = draft.text.trim();
  const isChosen = ({ userId }: NamedMember): boolean => draft.mentionedUserIds.includes(userId);
  return members
    .filter(({ displayName }) => text.includes(`@${displayName}`))
    .sort(
      (first, second) =>
        second.displayName.length - first.displayName.length ||
        Number(isChosen(second)) - Number(isChosen(first)),
    )
    .reduce((body, { userId, displayName }) => {
      const escapedName = displayName.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
      return body.replace(
        new RegExp(`(?<![^\\s(*_])@${escapedName}(?![^\\s.,!?:;)*_'’])`, 'g'),
        formatMention(userId),
      );
    }, text);
}

export function decodeMentions(body: string, getName: (userId: string) => string): Draft {
  const mentionedUserIds: string[] = [];
  const text = body.replace(MENTION_PATTERN, (_, userId: string) => {
    mentionedUserIds.push(userId);
    return `@${getName(userId)}`;
  });
  return { text, mentionedUserIds };
}

/** Returns what has been typed after an "@" that ends at the caret, or null. */
export function findMentionQuery(text: string, caretIndex: number): string | null {
  return MENTION_QUERY_PATTERN.exec(text.slice(0, caretIndex))?.[1] ?? null;
}

/** Replaces the mention that is being typed at the caret with the name of `member`. */
export function completeMention(draft: Draft, caretIndex: number, member: NamedMember): Draft {
  const startIndex = draft.text.lastIndexOf('@', caretIndex - 1);
  return {
    text: `${draft.text.slice(0, startIndex)}@${member.displayName} ${draft.text.slice(caretIndex).replace(/^ /, '')}`,
    mentionedUserIds: [...draft.mentionedUserIds, member.userId],
  };
}
