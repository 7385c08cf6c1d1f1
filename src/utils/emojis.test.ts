import { applySkinTone, searchEmojis } from './emojis';

test('a match in the label comes before a match in a tag', () => {
  const labels = searchEmojis('Rocket').map(({ label }) => label);

  expect(labels).toEqual(['rocket', 'astronaut', 'man astronaut', 'woman astronaut']);
});

test('a skin tone is not offered as an emoji', () => {
  expect(searchEmojis('skin tone')).toEqual([]);
});

test.each([
  ['thumbs up', '👍🏽'],
  ['rocket', '🚀'],
])('%s with the medium skin tone is %s', (label, expectedText) => {
  expect(applySkinTone(searchEmojis(label)[0], 3)).toBe(expectedText);
});
