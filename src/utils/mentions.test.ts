import { randomUUID } from 'node:crypto';

import { completeMention, decodeMentions, encodeMentions, findMentionQuery } from './mentions';

const [sam, samLee, otherSam] = ['Sam', 'Sam Lee (Ops)', 'Sam'].map((displayName) => ({
  userId: randomUUID(),
  displayName,
}));
const members = [sam, samLee, otherSam];
const encodeText = (text, mentionedUserIds = []) =>
  encodeMentions({ text, mentionedUserIds }, members);

test('the longest matching name is the mention', () => {
  expect(encodeText('@Sam Lee (Ops), ask @Sam.')).toBe(
    `<@${samLee.userId}>, ask <@${sam.userId}>.`,
  );
});

test('of two members with one name, the chosen one is mentioned', () => {
  expect(encodeText('@Sam', [otherSam.userId])).toBe(`<@${otherSam.userId}>`);
});

test.each(['@Samantha', 'mail@Sam.example'])('%j is no mention', (text) => {
  expect(encodeText(text)).toBe(text);
});

test('editing a message keeps whom it mentions', () => {
  const body = `Hello <@${otherSam.userId}>`;

  expect(
    encodeMentions(
      decodeMentions(body, () => 'Sam'),
      members,
    ),
  ).toBe(body);
});

test.each([
  ['Ask @', ''],
  ['Ask @Sam L', 'Sam L'],
  ['mail@Sa', null],
  ['5 @ 10', null],
])('the mention being typed in %j is %j', (text, expectedQuery) => {
  expect(findMentionQuery(text, text.length)).toBe(expectedQuery);
});

test('completing a mention keeps the text after the caret', () => {
  expect(completeMention({ text: 'Ask @s today', mentionedUserIds: [] }, 6, sam).text).toBe(
    'Ask @Sam today',
  );
});
