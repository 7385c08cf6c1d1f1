import { applyEntriesToBoard } from './pendingTickets';

const NO_FILTER = { cycleId: null, moduleId: null, assigneeId: null };
const first = { id: 'first', status: 'todo', points: 5, cycleId: 'cycle' };
const second = { id: 'second', status: 'todo', points: 3, cycleId: 'cycle' };
const board = [
  { status: 'todo', items: [first, second], ticketCount: 30, points: 100, nextCursor: 'cursor' },
  { status: 'done', items: [], ticketCount: 0, points: 0, nextCursor: null },
];
const creation = {
  kind: 'ticket.create',
  clientId: 'new',
  queueId: 'new',
  failureMessage: null,
  payload: { draft: { status: 'todo', points: 1 } },
};

function createEdit(ticket, changes, failureMessage = null) {
  return {
    kind: 'ticket.update',
    clientId: 'edit',
    queueId: ticket.id,
    failureMessage,
    payload: { ticket, changes },
  };
}

function summarizeBoard(entries, filter = NO_FILTER) {
  return applyEntriesToBoard(board, filter, entries).map(({ items, ticketCount, points }) => [
    items.map(({ id }) => id).join(),
    ticketCount,
    points,
  ]);
}

test('a move changes the cards and totals of both columns', () => {
  expect(summarizeBoard([createEdit(first, { status: 'done' })])).toEqual([
    ['second', 29, 95],
    ['first', 1, 5],
  ]);
});

test('a move that the board already shows is not counted again', () => {
  const move = createEdit(first, { status: 'done' });

  expect(summarizeBoard([move, move])).toEqual(summarizeBoard([move]));
});

test('a reorder puts the card below its neighbour', () => {
  expect(summarizeBoard([createEdit(first, { previousTicketId: 'second' })])[0]).toEqual([
    'second,first',
    30,
    100,
  ]);
});

test('an edit keeps the position', () => {
  expect(summarizeBoard([createEdit(second, { points: 8 })])[0]).toEqual(['first,second', 30, 105]);
});

test('an edit out of the filter removes the card', () => {
  expect(
    summarizeBoard([createEdit(first, { cycleId: null })], { ...NO_FILTER, cycleId: 'cycle' })[0],
  ).toEqual(['second', 29, 95]);
});

test('a ticket from a page that is not loaded leaves its column totals', () => {
  expect(summarizeBoard([createEdit({ ...first, id: 'later' }, { status: 'done' })])).toEqual([
    ['first,second', 29, 95],
    ['later', 1, 5],
  ]);
});

test('a refused edit is rolled back', () => {
  expect(summarizeBoard([createEdit(first, { status: 'done' }, 'Refused')])).toEqual(
    summarizeBoard([]),
  );
});

test('a refused creation hides its later edits', () => {
  const entries = [
    { ...creation, failureMessage: 'Refused' },
    createEdit({ ...first, id: 'new' }, { status: 'done' }),
  ];

  expect(summarizeBoard(entries)).toEqual(summarizeBoard([]));
});

test('a deletion removes the card and its points', () => {
  const deletion = { kind: 'ticket.delete', queueId: 'first', failureMessage: null };

  expect(summarizeBoard([deletion])[0]).toEqual(['second', 29, 95]);
});
