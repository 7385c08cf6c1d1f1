import { MENTION_PATTERN } from './mentions';

export interface MarkupSegment {
  /** The `text` of a mention is a user id. */
  kind: 'text' | 'code' | 'link' | 'mention';
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
}

// Each has one capture group. A marker counts only at a word's edge, so `a_b_c` stays as typed.
const TOKEN_PATTERNS = [
  /```\n?([\s\S]+?)\n?```/,
  /`([^`\n]+)`/,
  MENTION_PATTERN,
  /(https?:\/\/(?:[^\s<>()]|\([^\s<>()]*\))*(?:[^\s<>().,!?:;'"*]|\([^\s<>()]*\)))/,
  /(?<![^\s(_])\*{1,2}(?=\S)([^*\n]*[^*\s])\*{1,2}(?![^\s.,!?:;)_])/,
  /(?<![^\s(*])_(?=\S)([^_\n]*[^_\s])_(?![^\s.,!?:;)*])/,
];
const TOKEN_PATTERN = new RegExp(TOKEN_PATTERNS.map(({ source }) => source).join('|'), 'g');

/** Splits a message body at `*bold*`, `_italic_`, code, web addresses and mentions. */
export function parseMarkup(body: string): MarkupSegment[] {
  const segments: MarkupSegment[] = [];
  let textStartIndex = 0;
  for (const match of body.matchAll(TOKEN_PATTERN)) {
    segments.push(
      { kind: 'text', text: body.slice(textStartIndex, match.index) },
      ...parseToken(match),
    );
    textStartIndex = match.index + match[0].length;
  }
  segments.push({ kind: 'text', text: body.slice(textStartIndex) });
  return segments.filter(({ text }) => text !== '');
}

/** Returns `body` as it reads on screen: without markers, and with names for mentions. */
export function formatPlainText(body: string, getName: (userId: string) => string): string {
  return parseMarkup(body)
    .map(({ kind, text }) => (kind === 'mention' ? `@${getName(text)}` : text))
    .join('');
}

function parseToken([
  ,
  codeBlock,
  code,
  userId,
  url,
  bold,
  italic,
]: RegExpMatchArray): MarkupSegment[] {
  if (bold) {
    return parseMarkup(bold).map((segment) => ({ ...segment, isBold: true }));
  }
  if (italic) {
    return parseMarkup(italic).map((segment) => ({ ...segment, isItalic: true }));
  }
  if (userId) {
    return [{ kind: 'mention', text: userId }];
  }
  return [url ? { kind: 'link', text: url } : { kind: 'code', text: codeBlock ?? code ?? '' }];
}
