import { type EmojisByCategory, emojisByCategory } from 'rn-emoji-keyboard';

import { containsText } from './text';

export type Emoji = EmojisByCategory['data'][number];
export type EmojiCategory = EmojisByCategory['title'];

// A couple takes one modifier for each person, and every other emoji one after its first symbol.
const COUPLE_PATTERN = /^([👨👩])(\u200d❤.*[👨👩])$/u;

export function listEmojis(categories: readonly EmojiCategory[]): Emoji[] {
  return emojisByCategory.flatMap(({ title, data }) => (categories.includes(title) ? data : []));
}

/** Returns the emojis whose name has `query`, and then those with a keyword that has it. */
export function searchEmojis(query: string): Emoji[] {
  const emojis = emojisByCategory.flatMap(({ data }) => data);
  const nameMatches = emojis.filter(({ name }) => containsText(name, query));
  const keywordMatches = emojis.filter(({ keywords = [] }) =>
    containsText(keywords.join(' '), query),
  );
  return [...new Set([...nameMatches, ...keywordMatches])];
}

/** An empty `modifier` leaves the default tone. */
export function applySkinTone({ emoji, toneEnabled }: Emoji, modifier: string): string {
  if (!toneEnabled || modifier === '') {
    return emoji;
  }
  return COUPLE_PATTERN.test(emoji)
    ? emoji.replace(COUPLE_PATTERN, `$1${modifier}$2${modifier}`)
    : emoji.replace(/^(.)\ufe0f?/u, `$1${modifier}`);
}
