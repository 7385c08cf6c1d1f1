import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, waitForTextToDisappear } from '../support/actions';
import { createUser } from '../support/api';
import { createChannel, openChannel, sendText } from '../support/chat';
import { waitForBodies } from '../support/chatApp';
import { launchApp } from '../support/phone';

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

test('a message posted in workspace X is not visible after switching to Y', async () => {
  const user = await createUser();
  for (const name of ['Workspace Y', 'Workspace X']) {
    await user.createWorkspace(name);
    await createChannel(user);
  }
  await launchApp(user);
  await openChannel();
  await sendText('Only for X');
  await waitForTextToDisappear('Sending…');
  await pressControl('Back');
  await screen.findByText('You: Only for X');

  await switchToWorkspaceY();
  await openChannel();

  expect(await screen.findByRole('heading', { name: 'No messages yet' })).toBeOnTheScreen();
  expect(screen.queryByText(/Only for X/, { includeHiddenElements: true })).toBeNull();
});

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
