import { buildMessageRows } from './messageRows';

function createMessage(number, authorId, localTime) {
  return {
    id: `id-${number}`,
    clientId: `client-${number}`,
    number,
    authorId,
    createdAt: new Date(`2027-03-${localTime}`).toISOString(),
  };
}

function describeRows(sources) {
  return buildMessageRows({
    pendingMessages: [],
    userId: 'me',
    lastReadNumber: null,
    ...sources,
  }).map((row) => (row.hasHeader === false ? 'continued' : row.type));
}

test('messages of one author within five minutes share a header', () => {
  const messages = [
    createMessage(1, 'sam', '17T09:00'),
    createMessage(2, 'sam', '17T09:04'),
    createMessage(3, 'sam', '17T09:10'),
  ];

  expect(describeRows({ messages })).toEqual(['day', 'message', 'continued', 'message']);
});

test('midnight starts a new day and a new header', () => {
  const messages = [createMessage(1, 'sam', '17T23:59'), createMessage(2, 'sam', '18T00:01')];

  expect(describeRows({ messages })).toEqual(['day', 'message', 'day', 'message']);
});

test('the unread divider skips the user’s own message', () => {
  const messages = [createMessage(1, 'me', '17T09:00'), createMessage(2, 'sam', '17T09:01')];

  expect(describeRows({ messages, lastReadNumber: 0 })).toEqual([
    'day',
    'message',
    'unread',
    'message',
  ]);
});

test('an outbox entry whose message has arrived is not shown again', () => {
  const message = createMessage(1, 'me', '17T09:00');

  expect(
    describeRows({ messages: [message], pendingMessages: [{ clientId: message.clientId }] }),
  ).toEqual(['day', 'message']);
});

test('a channel’s first message follows its introduction', () => {
  const messages = [createMessage(1, 'sam', '17T09:00')];

  expect(describeRows({ messages, isChannelStart: true })).toEqual(['intro', 'day', 'message']);
});
