import { emojisByCategory } from 'rn-emoji-keyboard';

import { applySkinTone, searchEmojis } from './emojis';

test('a match in the name comes before a match in a keyword', () => {
  const names = searchEmojis('Rocket').map(({ name }) => name);

  expect(names).toEqual(['rocket', 'man astronaut', 'woman astronaut']);
});

test('every emoji is still one valid emoji with a skin tone', () => {
  const singleEmojiPattern = new RegExp('^\\p{RGI_Emoji}$', 'v');

  const texts = emojisByCategory.flatMap(({ data }) =>
    data.map((emoji) => applySkinTone(emoji, '\u{1F3FD}')),
  );

  expect(texts).toContain('👍🏽');
  expect(texts.filter((text) => !singleEmojiPattern.test(text))).toEqual([]);
});
