import { screen } from '@testing-library/react-native';

import { pressControl, waitForTextToDisappear } from '../support/actions';
import { createUser } from '../support/api';
import { createChannel, openChannel, sendText } from '../support/chat';
import { launchApp } from '../support/phone';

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

  await pressControl('Account menu');
  await pressControl(/^Workspace Y/);
  await screen.findByRole('heading', { name: 'Chat, Workspace Y' });
  await openChannel();

  expect(await screen.findByRole('heading', { name: 'No messages yet' })).toBeOnTheScreen();
  expect(screen.queryByText(/Only for X/, { includeHiddenElements: true })).toBeNull();
});
