import type { Emoji } from 'emojibase';
import allEmojis from 'emojibase-data/en/data.json';
import groupMetadata from 'emojibase-data/meta/groups.json';

import { containsText } from './text';

// A phone draws an emoji that is newer than its system as an empty box.
const MAX_EMOJI_VERSION = 14;

const EMOJIS = allEmojis
  .filter((emoji) => emoji.version <= MAX_EMOJI_VERSION && getGroupKey(emoji) !== 'component')
  .sort((first, second) => (first.order ?? 0) - (second.order ?? 0));

export function listEmojis(groupKeys: readonly string[]): Emoji[] {
  return EMOJIS.filter((emoji) => groupKeys.includes(getGroupKey(emoji)));
}

/** Returns the emojis whose label has `query`, and then those with a tag that has it. */
export function searchEmojis(query: string): Emoji[] {
  const labelMatches = EMOJIS.filter(({ label }) => containsText(label, query));
  const tagMatches = EMOJIS.filter(({ tags = [] }) => containsText(tags.join(' '), query));
  return [...new Set([...labelMatches, ...tagMatches])];
}

/** `skinTone` runs from 1 (light) to 5 (dark). 0 is the default yellow. */
export function applySkinTone(emoji: Emoji, skinTone: number): string {
  return (emoji.skins?.find(({ tone }) => tone === skinTone) ?? emoji).emoji;
}

/** The letters of which flags are made have no group. */
function getGroupKey({ group }: Emoji): string {
  return (group !== undefined && groupMetadata.groups[group]) || 'component';
}
