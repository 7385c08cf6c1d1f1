import { randomUUID } from 'node:crypto';

import type { InviteResponse } from '../../../src/api/generated';
import { dismissSheet } from '../chatActions';
import { DEMO_PASSWORD, type Phone, type Scenarios } from '../Phone';

const LONG_WORKSPACE_NAME = 'Northern Architectural Lighting and Fixtures International';
const LONG_PERSON_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz';

async function submitSignIn(phone: Phone): Promise<void> {
  await phone.fillField('Email', 'maya@halden.example');
  await phone.fillField('Password', DEMO_PASSWORD);
  await phone.pressControl('Sign in');
}

async function openSetting(phone: Phone, name: string): Promise<void> {
  await phone.openTab('More');
  await phone.pressControl(name);
}

/** Captures the screen that each control opens, and closes it again. */
async function captureForms(phone: Phone, namesByControl: Record<string, string>): Promise<void> {
  for (const [control, name] of Object.entries(namesByControl)) {
    await phone.pressControl(control);
    await phone.captureScreen(name);
    await phone.pressControl('Close');
  }
}

export const scenarios: Scenarios = {
  async signIn(phone) {
    await phone.openApp();
    await phone.fillField('Email', 'maya@halden.example');
    await phone.fillField('Password', 'wrong password');
    await phone.captureScreen('sign-in');
    await phone.pressControl('Sign in');
    await phone.waitForText('don’t match');
    await phone.setOffline(true);
    await phone.captureScreen('sign-in-error');
    await phone.pressControl('Sign in');
    await phone.captureScreen('sign-in-offline');
  },

  async signUp(phone) {
    await phone.openApp();
    await phone.pressControl('Create account');
    await phone.fillField('Full name', 'Maya Okafor');
    await phone.fillField('Email', 'maya');
    await phone.pressControl('Create account');
    await phone.captureScreen('sign-up-error');
  },

  async passwordReset(phone) {
    await phone.openApp();
    await phone.fillField('Email', 'noor@halden.example');
    await phone.pressControl('Forgot password?');
    await phone.captureScreen('reset-request');
    await phone.pressControl('Send code');
    await phone.waitForText('Check your email');
    await phone.captureScreen('reset-code');
    await phone.captureMail('mail-reset', 'noor@halden.example');
  },

  async picker(phone) {
    await phone.signIn('maya');
    await phone.openTab('More');
    await phone.captureScreen('more');
    await phone.pressControl('Account menu');
    await phone.captureScreen('drawer');
    await phone.pressControl('Create or join a workspace');
    await phone.captureScreen('picker');
    await phone.fillField('Invite code', 'AAAA AAAA');
    await phone.pressControl('Accept invite');
    await phone.waitForText('couldn’t find that code');
    await phone.captureScreen('picker-code-error');
    await phone.pressControl('Create workspace');
    await phone.fillField('Workspace name', 'Ops');
    await phone.captureScreen('workspace-form');
    await phone.pressControl('Close');
    await phone.captureScreen('workspace-form-discard');
  },

  async pickerLoadStates(phone) {
    await phone.captureLoadStates('picker', /api\/workspaces/, () => submitSignIn(phone));
  },

  async inviteLink(phone) {
    await phone.openApp();
    await phone.page.goto(`${phone.page.url()}&link=/invite/W6R3JFAE`);
    await phone.waitForText('to join your team');
    await phone.captureScreen('invite-link-signed-out');
    await submitSignIn(phone);
    await phone.waitForText('Accept this invite?');
    await phone.captureScreen('invite-link');
  },

  async members(phone) {
    await phone.signIn('maya');
    await phone.captureLoadStates('members', /api\/members/, () =>
      openSetting(phone, 'Members and roles'),
    );
    await phone.waitForText('Elena Sato');
    await phone.captureScreen('members');
    await phone.pressControl('ines@');
    await phone.captureScreen('members-invite-actions');
    await dismissSheet(phone);
    await phone.pressControl('Elena Sato');
    await phone.captureScreen('member-roles');
    await phone.pressControl('Remove from workspace');
    await phone.captureScreen('member-removal');
    await phone.captureLoadStates('member-removal', /open-work/, async () => {
      await openSetting(phone, 'Members and roles');
      await phone.pressControl('Elena Sato');
      await phone.pressControl('Remove from workspace');
    });
  },

  async invite(phone) {
    await phone.signUp();
    await openSetting(phone, 'Members and roles');
    await phone.pressControl('Invite teammates');
    await phone.fillField('Email addresses', 'lena@halden.example, omar@halden.example');
    await phone.pressControl('Sales', 'checkbox');
    await phone.captureScreen('invite-form');
    await phone.pressControl('Send invites');
    await phone.waitForText('2 invites sent');
    await phone.captureScreen('invite-sent');
    await phone.captureMail('mail-invite', 'lena@halden.example');
    const invite = await phone.callApi<InviteResponse>('POST', '/invites', {
      email: 'lena@halden.example',
    });
    await phone.page.goto(invite.url);
    await phone.saveScreenshot('invite-page');
  },

  async account(phone) {
    await phone.signUp(LONG_WORKSPACE_NAME, LONG_PERSON_NAME);
    await phone.openTab('More');
    await phone.captureScreen('more-long-names');
    await captureForms(phone, { Profile: 'profile' });
    await phone.captureLoadStates('account', /sign-in-methods/, () =>
      openSetting(phone, 'Account'),
    );
    await phone.waitForText('Change password');
    await phone.captureScreen('account');
    await captureForms(phone, { Email: 'account-email', 'Change password': 'account-password' });
    await phone.pressControl('Delete account');
    await phone.captureScreen('account-deletion-blocked');
    await phone.pressControl('Back');
    await captureForms(phone, { Verify: 'account-verification' });
    await phone.captureLoadStates('account-deletion', /deletion-blockers/, async () => {
      await openSetting(phone, 'Account');
      await phone.pressControl('Delete account');
    });
    await phone.openApp();
    await openSetting(phone, 'Switch workspace');
    await phone.captureScreen('picker-long-names');
    await phone.pressControl('Sign out');
    await phone.captureScreen('sign-out');
  },

  async workspace(phone) {
    await phone.signUp();
    await openSetting(phone, 'Workspace');
    await phone.waitForText('only admin');
    await phone.captureScreen('workspace');
    await captureForms(phone, { Name: 'workspace-edit' });
    const refusal = {
      status: 403,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'reauthentication_required', message: '', fieldErrors: {} },
    };
    await phone.page.route(/api\/workspace$/, (route) => route.fulfill(refusal), { times: 1 });
    await phone.pressControl('Delete workspace');
    await phone.captureScreen('workspace-deletion');
    await phone.pressControl('Delete');
    await phone.waitForText('Confirm it’s you');
    await phone.captureScreen('reauthentication');
    await phone.fillField('Current password', DEMO_PASSWORD);
    await phone.pressControl('Confirm');
    await phone.waitForText('Recently deleted');
    await phone.openApp();
    await phone.waitForText('Recently deleted');
    await phone.captureScreen('picker-empty');
  },

  async inbox(phone) {
    await phone.signIn('maya');
    await phone.captureLoadStates('inbox', /api\/notifications$/, () =>
      phone.pressControl('Inbox'),
    );
    await phone.captureScreen('inbox');
    await phone.pressControl('Notification settings');
    await phone.captureScreen('notification-settings');
    await phone.captureLoadStates('notification-settings', /notification-preferences/, () =>
      openSetting(phone, 'Notifications'),
    );
    await phone.captureMail('mail-digest', 'maya@halden.example');
    await phone.page.goto(`${phone.serverUrl}/inbox/${randomUUID()}`);
    await phone.saveScreenshot('inbox-page');
    await phone.signUp();
    await phone.pressControl('Inbox');
    await phone.captureScreen('inbox-empty');
  },

  async plainMember(phone) {
    await phone.signIn('noor');
    await openSetting(phone, 'Workspace');
    await phone.captureScreen('workspace-no-permission');
    await phone.pressControl('Back');
    await phone.pressControl('Members and roles');
    await phone.captureScreen('members-no-permission');
  },
};
