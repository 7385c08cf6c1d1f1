import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { fillField, openTab, pressControl, waitForTextToDisappear } from '../../support/actions';
import { createAdmin } from '../../support/api';
import { launchApp } from '../../support/phone';
import { assignTicket, openSetting } from '../../support/settings';

async function countStoredKeys(workspaceId) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(workspaceId)).length;
}

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('an admin gives a member a role', async () => {
  const admin = await createAdmin();
  await admin.addMember('Ben Member');
  await launchApp(admin);
  await openSetting('Members and roles');

  await pressControl('Ben Member');
  await pressControl('Finance', 'checkbox');
  await pressControl('Save roles');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Ben Member' })).toHaveTextContent(/Finance/),
  );
});

test('a mistyped address is named, and the form keeps the list', async () => {
  await launchApp(await createAdmin());
  await openSetting('Members and roles');
  await pressControl('Invite teammates');

  await fillField('Email addresses', 'ines@crewlane.example, kofi');
  await pressControl('Send invites');

  expect(await screen.findByText('“kofi” isn’t an email address.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email addresses')).toHaveDisplayValue(/ines/);
});

test('a revoked invite leaves the list', async () => {
  const admin = await createAdmin();
  await admin.callApi('POST', '/invites', { email: 'ines@crewlane.example' });
  await launchApp(admin);
  await openSetting('Members and roles');

  await pressControl('ines@crewlane.example');
  await pressControl('Revoke invite');

  await screen.findByText('Invite revoked');
  await waitForTextToDisappear('ines@crewlane.example');
});

test('removing a member hands their tickets to a successor', async () => {
  const admin = await createAdmin();
  const successor = await admin.addMember('Cleo Successor');
  const ticket = await assignTicket(admin, await admin.addMember('Ben Member'));
  await launchApp(admin);
  await openSetting('Members and roles');
  await pressControl('Ben Member');
  await pressControl('Remove from workspace');

  await pressControl('Hand over to');
  await pressControl('Cleo Successor', 'radio');
  await pressControl('Remove Ben');

  await screen.findByText('Ben Member was removed');
  expect((await admin.callApi('GET', `/tickets/${ticket.id}`)).assigneeId).toBe(successor.id);
});

test('a removed member’s phone closes and clears the workspace', async () => {
  const admin = await createAdmin();
  const member = await admin.addMember();
  await launchApp(member);
  await waitFor(async () => expect(await countStoredKeys(admin.workspace.id)).toBeGreaterThan(0));

  await admin.callApi('DELETE', `/members/${member.id}`);

  await screen.findByText('You no longer have access to Ops.');
  await waitFor(async () => expect(await countStoredKeys(admin.workspace.id)).toBe(0));
});

test('losing a role deletes its records from the phone', async () => {
  const admin = await createAdmin();
  const member = await admin.addMember('Ben Member', ['sales']);
  await admin.callApi('POST', '/leads', { name: 'Dana Kerr', source: 'Fair' });
  await launchApp(member);
  await openTab('Sales');
  await waitFor(async () => expect(await readStoredText()).toContain('Dana Kerr'));

  await admin.callApi('PATCH', `/members/${member.id}`, { dashboardRoles: [] });

  await waitFor(async () => expect(await readStoredText()).not.toContain('Dana Kerr'));
});

test('a member leaves the workspace', async () => {
  await launchApp(await (await createAdmin()).addMember());
  await openSetting('Workspace');

  await pressControl('Leave workspace');
  await pressControl('Leave');

  expect(await screen.findByText('Set up your team')).toBeOnTheScreen();
});

test('the roles of a pending invite can be changed', async () => {
  const admin = await createAdmin();
  await admin.callApi('POST', '/invites', {
    email: 'ines@crewlane.example',
    dashboardRoles: ['sales'],
  });
  await launchApp(admin);
  await openSetting('Members and roles');

  await pressControl('ines@crewlane.example');
  await pressControl('Change roles');
  await pressControl('Finance', 'checkbox');
  await pressControl('Send invites');

  await screen.findByText('1 invite sent');
  expect((await admin.callApi('GET', '/invites')).items).toMatchObject([
    { dashboardRoles: ['finance', 'sales'] },
  ]);
});

test('saving roles does not undo a demotion made while the form was open', async () => {
  const admin = await createAdmin();
  const member = await admin.addMember('Ben Member');
  await admin.callApi('PATCH', `/members/${member.id}`, { isAdmin: true });
  await launchApp(admin);
  await openSetting('Members and roles');
  await pressControl('Ben Member');
  await pressControl('Finance', 'checkbox');
  await admin.callApi('PATCH', `/members/${member.id}`, { isAdmin: false });

  await pressControl('Save roles');

  await screen.findByText('Roles saved');
  expect((await member.callApi('GET', '/workspaces')).items).toMatchObject([
    { isAdmin: false, dashboardRoles: ['finance'] },
  ]);
});
