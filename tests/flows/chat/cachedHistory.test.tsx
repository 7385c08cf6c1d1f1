import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openChannel, postMessage, postNotes } from '../../support/chat';
import { launchInEmptyChannel, listLoadedBodies, waitUntilStored } from '../../support/chatApp';

test.each(['stays open', 'is restarted'])(
  'after 121 missed messages, all 131 are listed once if the app %s',
  async (appState) => {
    const { admin, channel, phone } = await launchInEmptyChannel();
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

test.each(['socket', 'polling'])(
  'changes made while the app was closed appear, with %s',
  async (mode) => {
    const { admin, channel, phone } = await launchInEmptyChannel();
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

test('stored channels and messages show at start-up without any response', async () => {
  const { admin, channel, phone } = await launchInEmptyChannel();
  await postMessage(admin, channel, 'Read me offline');
  await waitUntilStored('"attachments":[]');
  await phone.stopApp();

  phone.setAirplaneMode(true);
  await phone.startApp();
  await openChannel();

  expect(await screen.findByText('Read me offline')).toBeOnTheScreen();
});
