import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import { fillField, pressControl } from '../../support/actions';
import { createAdmin } from '../../support/api';
import { launchApp } from '../../support/phone';
import { openSetting } from '../../support/settings';

test('a renamed workspace shows its new name', async () => {
  await launchApp(await createAdmin());
  await openSetting('Workspace');

  await pressControl('Name: Ops');
  await fillField('Workspace name', 'Operations');
  await pressControl('Save workspace');

  expect(await screen.findByRole('button', { name: 'Name: Operations' })).toBeOnTheScreen();
});

test('a deleted workspace is restored from the picker', async () => {
  await launchApp(await createAdmin());
  await openSetting('Workspace');
  await screen.findByText('You’re the only admin of Ops');
  await pressControl('Delete workspace');
  await pressControl('Delete');

  await pressControl('Restore Ops');

  expect(await screen.findByRole('heading', { name: 'Chat, Ops' })).toBeOnTheScreen();
});

test('a profile photo is uploaded', async () => {
  const phone = await launchApp(await createAdmin());
  phone.stagePickedFile('photo.png', readFileSync('assets/icon.png'), 'image/png');
  await openSetting('Profile');

  await pressControl('Add photo');
  await pressControl('Photo library');

  expect(await screen.findByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
});

test('the last admin is told why their account cannot be deleted', async () => {
  await launchApp(await createAdmin());
  await openSetting('Account');

  await pressControl('Delete account');

  await screen.findByText('You’re the only admin of Ops');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('a deleted account becomes a former member', async () => {
  const admin = await createAdmin();
  await launchApp(await admin.addMember());
  await openSetting('Account');

  await pressControl('Delete account');
  await pressControl('Delete my account');
  await pressControl('Delete');

  await screen.findByRole('button', { name: 'Sign in' });
  expect((await admin.callApi('GET', '/members')).items[1].displayName).toBe('Former member');
});
