import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressControl } from '../../support/actions';
import { createAdmin, PASSWORD } from '../../support/api';
import { launchApp } from '../../support/phone';

async function submitSignIn(email, password) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

test('a sign-in and the chosen workspace survive a restart', async () => {
  const admin = await createAdmin();
  const phone = await launchApp();
  await submitSignIn(`${admin.email} `, PASSWORD);
  await pressControl('Ops');
  await screen.findByRole('tab', { name: 'Chat' });

  await phone.restartApp();

  expect(await screen.findByRole('heading', { name: 'Chat, Ops' })).toBeOnTheScreen();
});

test('a wrong password gets a field error and the form keeps the email', async () => {
  const admin = await createAdmin();
  await launchApp();

  await submitSignIn(admin.email, 'wrong password');

  expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(admin.email);
});

test('sign-in with an unreachable server says that the phone is offline', async () => {
  const phone = await launchApp();
  phone.network.setReachable(false);

  await submitSignIn('ada@crewlane.example', PASSWORD);

  expect(await screen.findByRole('alert', { name: 'You’re offline' })).toBeOnTheScreen();
});

test('signing out returns to the sign-in screen', async () => {
  await launchApp(await createAdmin());

  await pressControl('Account menu');
  await pressControl('Sign out');
  await screen.findByText('Sign out of Crewlane?');
  await pressControl('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a new member appears in the open member list', async () => {
  const admin = await createAdmin();
  await launchApp(admin);
  await openTab('More');
  await pressControl('Members and roles');
  await screen.findByText('Admin');

  await admin.addMember('Ben Member');

  expect(await screen.findByText('Ben Member')).toBeOnTheScreen();
});
