import { parseMarkup } from './messageMarkup';

test.each([
  ['*ready*', { kind: 'text', text: 'ready', isBold: true }],
  ['**ready**', { kind: 'text', text: 'ready', isBold: true }],
  ['_ready now_', { kind: 'text', text: 'ready now', isItalic: true }],
  ['*_ready_*', { kind: 'text', text: 'ready', isBold: true, isItalic: true }],
  ['`a *b* c`', { kind: 'code', text: 'a *b* c' }],
  ['```\nfirst\nsecond\n```', { kind: 'code', text: 'first\nsecond' }],
])('%j is formatted', (body, expectedSegment) => {
  expect(parseMarkup(body)).toEqual([expectedSegment]);
});

test.each([
  'order_line_total',
  '2 * 3 * 4',
  '2*3*4',
  '*unclosed',
  '<b>tag</b>',
  'javascript:alert(1)',
  '<@nobody>',
])('%j stays as typed', (body) => {
  expect(parseMarkup(body)).toEqual([{ kind: 'text', text: body }]);
});

test.each([
  ['See https://docs.example/a_b_c?x=1.', 'https://docs.example/a_b_c?x=1'],
  ['(https://docs.example/page)', 'https://docs.example/page'],
  ['https://docs.example/Lamp_(light), then', 'https://docs.example/Lamp_(light)'],
])('the link in %j ends before the punctuation', (body, expectedUrl) => {
  expect(parseMarkup(body).filter(({ kind }) => kind === 'link')).toEqual([
    { kind: 'link', text: expectedUrl },
  ]);
});
