import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { once } from 'node:events';

import { fillField, pressControl } from '../../support/actions';
import {
  COMPOSER_LABEL,
  createTeam,
  fetchBodies,
  attachFile,
  openChannel,
  postMessage,
} from '../../support/chat';
import { launchInChannel, launchInEmptyChannel } from '../../support/chatApp';
import { openSocket } from '../../support/sockets';

test('a chosen suggestion is sent as a mention', async () => {
  const { admin, member, channel } = await createTeam();
  await launchInChannel(admin);

  await fillField(COMPOSER_LABEL, 'Thanks @be');
  await pressControl('Ben Member, mention');
  await pressControl('Send');

  await waitFor(async () =>
    expect(await fetchBodies(admin, channel)).toEqual([`Thanks <@${member.id}>`]),
  );
});

test('a draft survives a restart', async () => {
  const phone = await launchInChannel((await createTeam()).member);
  await fillField(COMPOSER_LABEL, 'Half a thought');

  await phone.restartApp();
  await openChannel();

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('the typing indicator shows until the message arrives', async () => {
  const { admin, member, channel } = await createTeam();
  await launchInChannel(member);
  const socket = await openSocket(admin);

  await waitFor(() => {
    socket.send(JSON.stringify({ type: 'typing', channelId: channel.id }));
    screen.getByText('Ada is typing…');
  });
  socket.close();
  await once(socket, 'close');
  await postMessage(admin, channel, 'Done');

  await screen.findByText('Done');
  expect(screen.queryByText('Ada is typing…')).toBeNull();
});

test('a file over 25 MB is refused before any upload', async () => {
  const { phone } = await launchInEmptyChannel();

  await attachFile(phone, 'tour.mov', Buffer.alloc(25 * 1024 * 1024 + 1));

  expect(await screen.findByText('tour.mov is over the 25 MB limit.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('text typed while a message is being stored stays in the composer', async () => {
  await launchInEmptyChannel();
  await fillField(COMPOSER_LABEL, 'First.');

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  fireEvent.changeText(screen.getByLabelText(COMPOSER_LABEL), 'First.Second');

  expect(await screen.findByDisplayValue('Second')).toBeOnTheScreen();
});

test('with full storage, the text stays in the composer', async () => {
  await launchInEmptyChannel();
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

test('an emoji is inserted at the caret', async () => {
  await launchInEmptyChannel();
  await fillField(COMPOSER_LABEL, 'Hi all');
  fireEvent(await screen.findByDisplayValue('Hi all'), 'selectionChange', {
    nativeEvent: { selection: { start: 2, end: 2 } },
  });

  await pressControl('Insert emoji');
  fireEvent.press(await screen.findByLabelText('grinning face'));

  expect(await screen.findByDisplayValue('Hi😀 all')).toBeOnTheScreen();
});
