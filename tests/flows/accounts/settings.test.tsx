import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { fillField, openTab, pressControl, waitForTextToDisappear } from '../../support/actions';
import { createAdmin } from '../../support/api';
import { launchApp } from '../../support/phone';

async function openSetting(name) {
  await openTab('More');
  await pressControl(name);
}

async function countStoredKeys(workspaceId) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(workspaceId)).length;
}

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function assignTicket(admin, assignee) {
  const project = await admin.callApi('POST', '/projects', { name: 'Controller', key: 'CTL' });
  return admin.callApi('POST', `/projects/${project.id}/tickets`, {
    clientId: randomUUID(),
    title: 'Retry pairing',
    assigneeId: assignee.id,
  });
}

describe('members', () => {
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
});

describe('workspace and account', () => {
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
});

describe('notifications', () => {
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
});
