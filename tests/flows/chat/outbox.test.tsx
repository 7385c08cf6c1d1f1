import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl, waitForTextToDisappear } from '../../support/actions';
import { PASSWORD } from '../../support/api';
import { attachFile, fetchBodies, fetchMessages, openChannel, sendText } from '../../support/chat';
import {
  launchInEmptyChannel,
  listLoadedBodies,
  waitForBodies,
  waitUntilStored,
} from '../../support/chatApp';

const SEND_REQUEST = /^POST .*\/messages$/;

test('a message whose response was lost is not repeated after a restart', async () => {
  const { admin, channel, phone } = await launchInEmptyChannel();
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
  const { admin, channel, phone } = await launchInEmptyChannel();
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

test('a queued attachment survives a restart and a purge of the picker’s cache', async () => {
  const { admin, channel, phone } = await launchInEmptyChannel();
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

test('cancelling an upload lets the next message through', async () => {
  const { admin, channel, phone } = await launchInEmptyChannel();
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
  const { admin, channel, phone } = await launchInEmptyChannel();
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
  const { admin, channel, phone } = await launchInEmptyChannel();
  phone.setAirplaneMode(true);
  await sendText('Worth keeping');
  await pressControl('Back');
  await admin.callApi('PATCH', `/channels/${channel.id}`, { isPrivate: true });

  phone.setAirplaneMode(false);

  await screen.findByText('Not sent');
  expect(screen.getByText('Worth keeping')).toBeOnTheScreen();
});

test('an expired sign-in keeps the outbox for the next one', async () => {
  const { admin, member, channel, phone } = await launchInEmptyChannel();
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
  const { admin, channel, phone } = await launchInEmptyChannel();
  phone.network.failNextRequest(SEND_REQUEST, 'html-error');

  await sendText('Through the proxy');

  await waitForBodies(admin, channel, ['Through the proxy']);
  expect(screen.queryByText(/Bad Gateway|Not sent/)).toBeNull();
});

test('corrupt stored values do not stop the other queued messages', async () => {
  const { admin, channel, phone } = await launchInEmptyChannel();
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
