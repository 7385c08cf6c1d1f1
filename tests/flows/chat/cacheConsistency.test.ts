import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { configureApiClient } from '../../../src/api/client';
import { isAccessError } from '../../../src/api/errors';
import { listChannels, listEvents, listMessages } from '../../../src/api/generated';
import { fetchAllPages } from '../../../src/api/pagination';
import { useSessionStore } from '../../../src/stores/sessionStore';
import { channelsQuery, createHistoryQuery } from '../../../src/sync/chat/queries';
import { applyEventBatch } from '../../../src/sync/events/applyEventBatch';
import { createQueryClient } from '../../../src/sync/queryClient';
import { createChannel, createTeam, postMessage } from '../../support/chat';

const SEEDS = process.env.CHAT_TEST_SEEDS?.split(',').map(Number) ?? [1, 2];
const ROUND_COUNT = 20;
const MAX_OPERATIONS_PER_ROUND = 5;
const REFETCH_TIMEOUT_MS = 20_000;
const EMOJIS = ['👍', '🎉'];

/** Returns a function that gives a repeatable integer below its argument. */
function createRandom(seed) {
  let state = seed;
  return (limit) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

/** Two users, and three conversations with one thread each. The phone is the member's. */
async function createScenario() {
  const { admin, member, channel } = await createTeam();
  const privateChannel = await createChannel(admin, 'private', {
    isPrivate: true,
    memberIds: [member.id],
  });
  const directConversation = await admin.callApi('POST', '/direct-conversations', {
    userIds: [member.id],
  });
  const channels = [channel, privateChannel, directConversation];
  const roots = await Promise.all(channels.map((target) => postMessage(admin, target, 'Root')));
  const conversations = roots.flatMap(({ id, channelId }) => [
    { channelId, threadId: null },
    { channelId, threadId: id },
  ]);

  useSessionStore.setState({ ...member.session, workspaceId: member.workspace.id });
  configureApiClient({
    serverUrl: process.env.TEST_SERVER_URL,
    getCredentials: useSessionStore.getState,
    isDeviceConnected: () => true,
    onReachabilityChange: () => undefined,
    onRefusal: () => undefined,
  });
  return { admin, member, privateChannel, conversations, messages: roots, isMemberRemoved: false };
}

async function runRandomOperation(scenario, getRandomInteger) {
  const { admin, member, privateChannel, conversations, messages } = scenario;
  const chooseItem = (items) => items[getRandomInteger(items.length)];
  const { channelId, threadId } = chooseItem(conversations);
  const user =
    scenario.isMemberRemoved && channelId === privateChannel.id
      ? admin
      : chooseItem([admin, member]);
  const body = `${chooseItem(['', `<@${member.id}> `])}Text ${getRandomInteger(1000)}`;
  const message = chooseItem(messages.filter((candidate) => candidate.channelId === channelId));
  const emoji = chooseItem(EMOJIS);

  async function togglePrivateMembership() {
    const path = `/channels/${privateChannel.id}/members`;
    scenario.isMemberRemoved = !scenario.isMemberRemoved;
    await (scenario.isMemberRemoved
      ? admin.callApi('DELETE', `${path}/${member.id}`)
      : admin.callApi('POST', path, { userIds: [member.id] }));
  }

  const operations = [
    async () => messages.push(await postMessage(user, { id: channelId }, body)),
    async () => messages.push(await postMessage(user, { id: channelId }, body, { threadId })),
    () =>
      user.callApi('PUT', `/channels/${channelId}/mute`, { isMuted: chooseItem([true, false]) }),
    channelId === privateChannel.id && togglePrivateMembership,
    message?.authorId === user.id &&
      (() => user.callApi('PATCH', `/messages/${message.id}`, { body })),
    message && (() => user.callApi('POST', `/messages/${message.id}/reactions`, { emoji })),
    message &&
      (() =>
        user.callApi(
          'DELETE',
          `/messages/${message.id}/reactions?emoji=${encodeURIComponent(emoji)}`,
        )),
    message &&
      (() =>
        user.callApi('POST', `/channels/${channelId}/read`, { lastReadNumber: message.number })),
    message &&
      (() =>
        admin.callApi(
          'DELETE',
          `/messages/${messages.splice(messages.indexOf(message), 1)[0].id}`,
        )),
  ];
  await chooseItem(operations.filter(Boolean))();
}

function fetchFreshState({ conversations }) {
  const fetchHistory = ({ channelId, threadId }) =>
    fetchAllPages((params) => listMessages(channelId, { ...params, threadId })).then(
      (messages) => messages.reverse(),
      (error) => error.code,
    );
  return Promise.all([fetchAllPages(listChannels), ...conversations.map(fetchHistory)]);
}

function readCachedState(observers) {
  return observers
    .map((observer) => observer.getCurrentResult())
    .map(({ data, error }) => (isAccessError(error) ? error.code : data));
}

test.each(SEEDS)('cached state plus events equals a fresh fetch, with seed %d', async (seed) => {
  const getRandomInteger = createRandom(seed);
  const scenario = await createScenario();
  const queryClient = createQueryClient();
  // Garbage collection timers would keep the test process alive.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  let { lastSequence } = await listEvents();
  const observers = [
    new QueryObserver(queryClient, channelsQuery),
    ...scenario.conversations.map(
      (conversation) =>
        new InfiniteQueryObserver(queryClient, createHistoryQuery(conversation, null)),
    ),
  ];
  observers.forEach((observer) => observer.subscribe(() => undefined));

  for (let round = 0; round < ROUND_COUNT; round += 1) {
    for (
      let remainingCount = getRandomInteger(MAX_OPERATIONS_PER_ROUND);
      remainingCount >= 0;
      remainingCount -= 1
    ) {
      await runRandomOperation(scenario, getRandomInteger);
      // A refetch between operations puts that query ahead of some of the events.
      void observers[getRandomInteger(observers.length * 3)]?.refetch();
    }
    const batch = await listEvents({ afterSequence: lastSequence });
    lastSequence = batch.lastSequence;
    applyEventBatch(queryClient, batch);

    const freshState = await fetchFreshState(scenario);
    await waitFor(() => expect(readCachedState(observers)).toEqual(freshState), {
      timeout: REFETCH_TIMEOUT_MS,
    });
  }
  observers.forEach((observer) => observer.destroy());
});
