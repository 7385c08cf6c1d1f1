import AsyncStorage from '@react-native-async-storage/async-storage';
import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { fillField, pressControl, waitForTextToDisappear } from '../../support/actions';
import { createUser, PASSWORD } from '../../support/api';
import {
  attachFile,
  COMPOSER_LABEL,
  createChannel,
  createTeam,
  fetchBodies,
  fetchMessages,
  openChannel,
  postMessage,
  postNotes,
  sendText,
} from '../../support/chat';
import { launchApp } from '../../support/phone';

const SEND_REQUEST = /^POST .*\/messages$/;

async function launchInChannel() {
  const team = await createTeam();
  const phone = await launchApp(team.member);
  await openChannel();
  await screen.findByRole('heading', { name: 'No messages yet' });
  return { ...team, phone };
}

/** The user starts in Workspace X. */
async function createTwoWorkspaces() {
  const user = await createUser();
  await user.createWorkspace('Workspace Y');
  await createChannel(user, 'only-in-y');
  await user.createWorkspace('Workspace X');
  return { user, channel: await createChannel(user, 'only-in-x') };
}

async function switchToWorkspaceY() {
  await pressControl('Account menu');
  await pressControl(/^Workspace Y/);
  await screen.findByRole('heading', { name: 'Chat, Workspace Y' });
}

async function waitForBodies(user, channel, expectedBodies) {
  await waitFor(async () => expect(await fetchBodies(user, channel)).toEqual(expectedBodies));
}

/** Reads the list's data, because recycled rows are not mounted in order. */
function listLoadedBodies() {
  const { data } = within(screen.getByLabelText('Messages')).UNSAFE_getByType(FlashList).props;
  return data.flatMap(({ message }) => message?.body ?? []);
}

async function waitUntilStored(text) {
  await waitFor(async () =>
    expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain(text),
  );
}

test('a message whose response was lost is not repeated after a restart', async () => {
  const { admin, channel, phone } = await launchInChannel();
  phone.network.setWebSocketsAllowed(false);
  phone.network.holdNextResponse(SEND_REQUEST);
  await sendText('Once');
  await waitForBodies(admin, channel, ['Once']);

  await phone.restartApp();
  await openChannel();
  await screen.findByText('Once');
  await waitFor(async () =>
    expect(String(await AsyncStorage.getAllKeys())).not.toContain('outbox:'),
  );

  expect(screen.queryByText('Sending…')).toBeNull();
  expect(await fetchBodies(admin, channel)).toEqual(['Once']);
});

test('queued messages keep their order when the first request fails', async () => {
  const { admin, channel, phone } = await launchInChannel();
  const texts = ['Step 1', 'Step 2', 'Step 3', 'Step 4'];
  phone.setAirplaneMode(true);
  for (const text of texts.slice(0, 3)) {
    await sendText(text);
  }

  phone.network.failNextRequest(SEND_REQUEST, 'drop-request');
  phone.setAirplaneMode(false);
  await sendText(texts[3]);
  await waitForTextToDisappear('Sending…');

  expect(await fetchBodies(admin, channel)).toEqual(texts);
  expect(listLoadedBodies()).toEqual(texts);
});

test.each(['stays open', 'is restarted'])(
  'after 121 missed messages, all 131 are listed once if the app %s',
  async (appState) => {
    const { admin, channel, phone } = await launchInChannel();
    await postNotes(admin, channel, 1, 10);
    await waitUntilStored('Note 10');
    phone.setAirplaneMode(true);
    await postNotes(admin, channel, 11, 130);
    if (appState === 'is restarted') {
      await phone.restartApp();
      await openChannel();
    }

    phone.setAirplaneMode(false);
    await postNotes(admin, channel, 131, 131);

    await waitFor(() => {
      screen
        .queryAllByLabelText('Show earlier messages')
        .forEach((button) => fireEvent.press(button));
      expect(listLoadedBodies()).toEqual(
        Array.from({ length: 131 }, (_, index) => `Note ${index + 1}`),
      );
    });
  },
);

test('a queued attachment survives a restart and a purge of the picker’s cache', async () => {
  const { admin, channel, phone } = await launchInChannel();
  phone.setAirplaneMode(true);
  await attachFile(phone, 'plan.pdf', 'content');
  await screen.findByText('plan.pdf');
  const [pickedUri] = phone.fileSystem.contents.keys();
  await sendText('The plan');

  phone.fileSystem.deleteFile({ uri: pickedUri });
  await phone.restartApp();
  phone.setAirplaneMode(false);

  await waitFor(async () =>
    expect(await fetchMessages(admin, channel)).toMatchObject([
      { attachments: [{ name: 'plan.pdf', sizeBytes: 7 }] },
    ]),
  );
});

test('a file over 25 MB is refused before any upload', async () => {
  const { phone } = await launchInChannel();

  await attachFile(phone, 'tour.mov', Buffer.alloc(25 * 1024 * 1024 + 1));

  expect(await screen.findByText('tour.mov is over the 25 MB limit.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('cancelling an upload lets the next message through', async () => {
  const { admin, channel, phone } = await launchInChannel();
  phone.network.holdNextResponse(/^POST \/api\/files/);
  await attachFile(phone, 'plan.pdf', 'content');
  await pressControl('Send');
  await screen.findByRole('progressbar', { name: 'Uploading plan.pdf' });
  await sendText('Never mind');

  await pressControl('Cancel sending plan.pdf');
  await pressControl('Discard message');

  await waitForBodies(admin, channel, ['Never mind']);
});

test('a refused message stays as failed until it is retried', async () => {
  const { admin, channel, phone } = await launchInChannel();
  phone.setAirplaneMode(true);
  await sendText('Too late');
  await admin.callApi('PATCH', `/channels/${channel.id}`, { isArchived: true });
  phone.setAirplaneMode(false);
  await screen.findByText('Not sent');
  await admin.callApi('PATCH', `/channels/${channel.id}`, { isArchived: false });

  await pressControl('Retry');

  await waitForBodies(admin, channel, ['Too late']);
});

test('a message queued for a channel that the user then loses stays in the channel list', async () => {
  const { admin, channel, phone } = await launchInChannel();
  phone.setAirplaneMode(true);
  await sendText('Worth keeping');
  await pressControl('Back');
  await admin.callApi('PATCH', `/channels/${channel.id}`, { isPrivate: true });

  phone.setAirplaneMode(false);

  await screen.findByText('Not sent');
  expect(screen.getByText('Worth keeping')).toBeOnTheScreen();
});

test('text typed while a message is being stored stays in the composer', async () => {
  await launchInChannel();
  await fillField(COMPOSER_LABEL, 'First.');

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  fireEvent.changeText(screen.getByLabelText(COMPOSER_LABEL), 'First.Second');

  expect(await screen.findByDisplayValue('Second')).toBeOnTheScreen();
});

test.each(['socket', 'polling'])(
  'changes made while the app was closed appear, with %s',
  async (mode) => {
    const { admin, channel, phone } = await launchInChannel();
    const deletedMessage = await postMessage(admin, channel, 'Wrong price');
    const keptMessage = await postMessage(admin, channel, 'Right price');
    await waitUntilStored('Wrong price');
    await phone.stopApp();
    await admin.callApi('DELETE', `/messages/${deletedMessage.id}`);
    await admin.callApi('POST', `/messages/${keptMessage.id}/reactions`, { emoji: '🎉' });

    phone.network.setWebSocketsAllowed(mode === 'socket');
    await phone.startApp();
    await openChannel();

    expect(await screen.findByRole('button', { name: '🎉 1' })).toBeOnTheScreen();
    expect(screen.queryByText('Wrong price')).toBeNull();
  },
);

test('a channel list that arrives after a workspace switch is not shown', async () => {
  const { user } = await createTwoWorkspaces();
  const phone = await launchApp(user);
  await phone.stopApp();
  phone.network.requests.length = 0;
  const releaseResponse = phone.network.holdNextResponse(/^GET \/api\/channels\?/);
  await phone.startApp();
  await waitFor(() => expect(String(phone.network.requests)).toContain('GET /api/channels?'));

  await switchToWorkspaceY();
  releaseResponse();

  expect(await screen.findByText('only-in-y')).toBeOnTheScreen();
  expect(screen.queryByText('only-in-x')).toBeNull();
});

test('a message queued in X reaches X once after a switch to Y', async () => {
  const { user, channel } = await createTwoWorkspaces();
  const phone = await launchApp(user);
  await openChannel('only-in-x');
  phone.setAirplaneMode(true);
  await sendText('For X');
  await pressControl('Back');

  await switchToWorkspaceY();
  phone.setAirplaneMode(false);

  await waitForBodies(user, channel, ['For X']);
  await screen.findByText('only-in-y');
  expect(screen.queryByText(/For X/)).toBeNull();
});

test('an expired sign-in keeps the outbox for the next one', async () => {
  const { admin, member, channel, phone } = await launchInChannel();
  phone.setAirplaneMode(true);
  await sendText('Still here');
  await member.callApi('POST', '/auth/sign-out');

  phone.setAirplaneMode(false);
  await fillField('Email', member.email);
  await fillField('Password', PASSWORD);
  await pressControl('Sign in');

  await waitForBodies(admin, channel, ['Still here']);
});

test('a proxy’s HTML error page only delays a message', async () => {
  const { admin, channel, phone } = await launchInChannel();
  phone.network.failNextRequest(SEND_REQUEST, 'html-error');

  await sendText('Through the proxy');

  await waitForBodies(admin, channel, ['Through the proxy']);
  expect(screen.queryByText(/Bad Gateway|Not sent/)).toBeNull();
});

test('with full storage, the text stays in the composer', async () => {
  await launchInChannel();
  const setItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockImplementation((key, value) =>
    key.startsWith('cache:') ? setItem(key, value) : Promise.reject(new Error('SQLITE_FULL')),
  );

  try {
    await fillField(COMPOSER_LABEL, 'Do not lose this');
    await pressControl('Send');
    await screen.findByText(/storage is full/);
  } finally {
    AsyncStorage.setItem.mockImplementation(setItem);
  }

  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('Do not lose this');
});

test('corrupt stored values do not stop the other queued messages', async () => {
  const { admin, channel, phone } = await launchInChannel();
  await waitUntilStored(channel.id);
  phone.setAirplaneMode(true);
  await sendText('Intact');
  await phone.stopApp();
  const cacheKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache:'));
  await AsyncStorage.multiSet([...cacheKeys, 'outbox:corrupt'].map((key) => [key, '{"trunc']));

  phone.setAirplaneMode(false);
  await phone.startApp();

  expect(await screen.findByText('You: Intact')).toBeOnTheScreen();
  expect(await fetchBodies(admin, channel)).toEqual(['Intact']);
});

test('stored channels and messages show at start-up without any response', async () => {
  const { admin, channel, phone } = await launchInChannel();
  await postMessage(admin, channel, 'Read me offline');
  await waitUntilStored('"attachments":[]');
  await phone.stopApp();

  phone.setAirplaneMode(true);
  await phone.startApp();
  await openChannel();

  expect(await screen.findByText('Read me offline')).toBeOnTheScreen();
});
