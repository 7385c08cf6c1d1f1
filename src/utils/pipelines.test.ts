import { moveCardToStage } from './pipelines';

const columns = [
  {
    stage: 'prospect',
    count: 30,
    value: '900.30',
    nextCursor: 'next',
    items: [{ id: 'a', stage: 'prospect', value: '0.10' }],
  },
  {
    stage: 'won',
    count: 1,
    value: '0.20',
    nextCursor: null,
    items: [{ id: 'b', stage: 'won', value: '0.20' }],
  },
];

test('a moved card is first in its new column', () => {
  const movedColumns = moveCardToStage(columns, 'a', 'won');

  expect(movedColumns.map(({ items }) => items.map(({ id }) => id))).toEqual([[], ['a', 'b']]);
});

test('a move adjusts the server’s counts and totals', () => {
  expect(moveCardToStage(columns, 'a', 'won')).toMatchObject([
    { count: 29, value: '900.20' },
    { count: 2, value: '0.30' },
  ]);
});

test('a move that the server already shows changes nothing', () => {
  expect(moveCardToStage(columns, 'b', 'won')).toBe(columns);
});
