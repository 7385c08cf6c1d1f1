import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { fillField, openTab, pressControl, signOut, submitSignIn } from '../support/actions';
import { createAdmin, createUser } from '../support/api';
import { launchApp } from '../support/phone';

async function enterInviteCode(code) {
  await fillField('Invite code', code);
  await pressControl('Accept invite');
}

test('an invited person accepts the code and sees the workspace', async () => {
  const invitee = await createUser('Ben Member');
  await launchApp(await createAdmin());
  await openTab('More');
  await pressControl('Members and roles');
  await pressControl('Invite teammates');
  await fillField('Email addresses', invitee.email);
  await pressControl('Send invites');
  await pressControl('Copy code');
  await pressControl('Done');
  await pressControl('Back');
  await signOut();
  await submitSignIn(invitee.email);

  await enterInviteCode(await Clipboard.getStringAsync());

  expect(await screen.findByRole('heading', { name: 'Chat, Ops' })).toBeOnTheScreen();
});

test('using a code again fails with "invite already used"', async () => {
  const [admin, invitee, latecomer] = [await createAdmin(), await createUser(), await createUser()];
  const { code } = await admin.callApi('POST', '/invites', { email: invitee.email });
  await invitee.callApi('POST', '/invites/accept', { code });
  await launchApp(latecomer);

  await enterInviteCode(code);

  expect(await screen.findByText(/invite already used/i)).toBeOnTheScreen();
});
