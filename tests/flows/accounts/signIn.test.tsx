import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl, signOut, submitSignIn } from '../../support/actions';
import { createAdmin, createUser, generateEmail, PASSWORD } from '../../support/api';
import { readMailedCode } from '../../support/mail';
import { launchApp } from '../../support/phone';

test('a sign-in and the chosen workspace survive a restart', async () => {
  const admin = await createAdmin();
  const phone = await launchApp();
  await submitSignIn(`${admin.email} `);
  await pressControl('Ops');
  await screen.findByRole('tab', { name: 'Chat' });

  await phone.restartApp();

  expect(await screen.findByRole('heading', { name: 'Chat, Ops' })).toBeOnTheScreen();
});

test('a wrong password gets a field error and the form keeps the email', async () => {
  const user = await createUser();
  await launchApp();

  await submitSignIn(user.email, 'wrong password');

  expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.email);
});

test('sign-in with an unreachable server says that the phone is offline', async () => {
  const phone = await launchApp();
  phone.network.setReachable(false);

  await submitSignIn('ada@crewlane.example');

  expect(await screen.findByRole('alert', { name: 'You’re offline' })).toBeOnTheScreen();
});

test('signing out revokes the session', async () => {
  const admin = await createAdmin();
  await launchApp(admin);

  await signOut();

  await waitFor(() => expect(admin.callApi('GET', '/account')).rejects.toThrow('status=401'));
});

test.each(['Google', 'Apple'])('%s creates an account', async (provider) => {
  const phone = await launchApp();
  phone.providerEmail = generateEmail();

  await pressControl(`Continue with ${provider}`);

  expect(await screen.findByText(`Signed in as ${phone.providerEmail}`)).toBeOnTheScreen();
});

test('a provider redirect with another state is refused', async () => {
  const authBrowser = { openAuthSession: async () => 'com.crewlane.app://auth?code=a&state=b' };
  await launchApp(undefined, { authBrowser });

  await pressControl('Continue with Google');

  expect(await screen.findByText(/sign-in didn’t go through/)).toBeOnTheScreen();
});

test('a mailed code resets the password and signs in', async () => {
  const user = await createUser();
  await launchApp();
  await fillField('Email', user.email);
  await pressControl('Forgot password?');
  await pressControl('Send code');

  await fillField('Code', await readMailedCode(user.email, 'Reset your password'));
  await fillField('New password', 'a newer password');
  await pressControl('Set password');

  expect(await screen.findByText(`Signed in as ${user.email}`)).toBeOnTheScreen();
});

test('a provider can be linked after the email is verified', async () => {
  const user = await createUser();
  const phone = await launchApp(user);
  phone.providerEmail = generateEmail();
  await pressControl('Account');
  await pressControl('Verify');
  await fillField('Code', await readMailedCode(user.email, 'Verify your email'));
  await pressControl('Verify email');

  await pressControl('Link Google');

  expect(await screen.findByRole('button', { name: 'Unlink Google' })).toBeOnTheScreen();
});

test('a change that needs a fresh sign-in goes through after the password is confirmed', async () => {
  const user = await createUser();
  const phone = await launchApp(user);
  phone.network.refuseNextRequest(
    /^PUT \/api\/account\/password/,
    403,
    'reauthentication_required',
  );
  await pressControl('Account');
  await pressControl('Change password');
  await fillField('New password', 'a newer password');
  await pressControl('Save password');

  await fillField('Current password', PASSWORD);
  await pressControl('Confirm');

  expect(await screen.findByText('Password saved')).toBeOnTheScreen();
});

test('an invite link that launches the app waits for the sign-in', async () => {
  const [admin, invitee] = [await createAdmin(), await createUser()];
  const { code } = await admin.callApi('POST', '/invites', { email: invitee.email });
  const phone = await launchApp();
  await phone.stopApp();
  await phone.startApp(`com.crewlane.app://invite/${code}`);

  await submitSignIn(invitee.email);
  await pressControl('Join');

  expect(await screen.findByRole('heading', { name: 'Chat, Ops' })).toBeOnTheScreen();
});
