import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressControl } from '../support/actions';
import { generateEmail, PASSWORD } from '../support/api';
import { launchApp } from '../support/phone';

async function signUpAndCreateWorkspace() {
  await launchApp();
  await pressControl('Create account');
  await fillField('Full name', 'Ada Admin');
  await fillField('Email', generateEmail());
  await fillField('Password', PASSWORD);
  await pressControl('Create account');
  await pressControl('Create workspace');
  await fillField('Workspace name', 'Ops');
  await pressControl('Create workspace');
}

test('the picker lists the first workspace of a new account', async () => {
  await signUpAndCreateWorkspace();

  await openTab('More');
  await pressControl('Switch workspace');

  await screen.findByText('Choose a workspace');
  expect(screen.getByRole('button', { name: 'Ops' })).toHaveTextContent(/Admin · 1 member/);
});

test('each tab of a new workspace shows its create prompt', async () => {
  await signUpAndCreateWorkspace();

  for (const [tab, prompt] of [
    ['Chat', 'Create channel'],
    ['Board', 'Create project'],
    ['Meetings', 'Schedule meeting'],
    ['Sales', 'Add lead'],
  ]) {
    await openTab(tab);
    expect(await screen.findByRole('button', { name: prompt })).toBeOnTheScreen();
  }
});
