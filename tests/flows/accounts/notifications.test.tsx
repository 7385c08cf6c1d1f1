import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, submitSignIn } from '../../support/actions';
import { createAdmin } from '../../support/api';
import { launchApp } from '../../support/phone';
import { assignTicket, openSetting } from '../../support/settings';

test('an inbox row opens its record', async () => {
  const admin = await createAdmin();
  const member = await admin.addMember();
  await launchApp(member);
  await assignTicket(admin, member);

  await pressControl('Inbox, 1 unread');
  await pressControl(/Ada Admin assigned you/);

  expect(await screen.findByRole('heading', { name: 'CTL-1' })).toBeOnTheScreen();
});

test('a tapped push switches to its workspace and opens its record', async () => {
  const admin = await createAdmin();
  const member = await admin.addMember();
  await assignTicket(admin, member);
  const [notification] = (await member.callApi('GET', '/notifications')).items;
  await member.createWorkspace('Studio');
  const phone = await launchApp(member);
  await screen.findByRole('heading', { name: 'Chat, Studio' });

  phone.openLink(`com.crewlane.app://push/${admin.workspace.id}/${notification.id}`);

  expect(await screen.findByRole('heading', { name: 'CTL-1' })).toBeOnTheScreen();
});

test('the device registers its push token', async () => {
  const phone = await launchApp(await createAdmin());

  await waitFor(() => expect(phone.network.requests).toContain('PUT /api/push-token'));
});

test('turning a kind off is saved', async () => {
  const admin = await createAdmin();
  await launchApp(admin);
  await openSetting('Notifications');

  await pressControl('Mentions', 'switch');

  await waitFor(async () =>
    expect((await admin.callApi('GET', '/notification-preferences')).mutedKinds).toEqual([
      'mention',
    ]),
  );
});

test('the link in a digest opens the inbox on a cold start', async () => {
  const admin = await createAdmin();
  const phone = await launchApp(admin);
  await phone.stopApp();

  await phone.startApp(`com.crewlane.app://inbox/${admin.workspace.id}`);

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
});

test('the link in a digest waits for the sign-in', async () => {
  const admin = await createAdmin();
  const phone = await launchApp();
  await phone.stopApp();
  await phone.startApp(`com.crewlane.app://inbox/${admin.workspace.id}`);

  await submitSignIn(admin.email);

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
});
