import { normalizeText } from './text';

const MAX_LEAD_CHARACTERS = 24;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` around the words of `query`, ignoring case and accents. */
export function splitAtMatches(text: string, query: string): TextSegment[] {
  const characters = Array.from(text.normalize('NFC').replace(/\s+/g, ' '));
  const matchedIndexes = findMatchedIndexes(characters, query);
  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const isMatch = matchedIndexes.has(index);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
  });
  return segments;
}

export function hasMatch(text: string, query: string): boolean {
  return splitAtMatches(text, query).some(({ isMatch }) => isMatch);
}

/** Shortens the text before the first match, so that the match fits on the first line. */
export function trimToFirstMatch(segments: TextSegment[]): TextSegment[] {
  const [lead, ...rest] = segments;
  const leadCharacters = Array.from(lead?.isMatch ? '' : (lead?.text ?? ''));
  if (rest.length === 0 || leadCharacters.length <= MAX_LEAD_CHARACTERS) {
    return segments;
  }
  const text = leadCharacters.slice(-MAX_LEAD_CHARACTERS).join('').replace(/^\S* /, '');
  return [{ text: `…${text}`, isMatch: false }, ...rest];
}

function findMatchedIndexes(characters: string[], query: string): Set<number> {
  const normalizedCharacters = characters.map(normalizeText);
  const normalizedText = normalizedCharacters.join('');
  // Normalising can change a character's length, so each position maps back to its character.
  const indexesByPosition = normalizedCharacters.flatMap(({ length }, index) =>
    Array<number>(length).fill(index),
  );
  const matchedIndexes = new Set<number>();
  for (const word of normalizeText(query).split(/\s+/).filter(Boolean)) {
    let position = normalizedText.indexOf(word);
    while (position !== -1) {
      const isInsideWord = /^[a-z]{2}$/.test(normalizedText.substring(position - 1, position + 1));
      if (!isInsideWord) {
        indexesByPosition
          .slice(position, position + word.length)
          .forEach((index) => matchedIndexes.add(index));
      }
      position = normalizedText.indexOf(word, position + 1);
    }
  }
  return matchedIndexes;
}
