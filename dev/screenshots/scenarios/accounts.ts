import type { Scenarios } from '../Phone';

export const scenarios: Scenarios = {
  async signIn(phone) {
    await phone.openApp();
    await phone.fillField('Email', 'maya@halden.example');
    await phone.fillField('Password', 'wrong password');
    await phone.captureScreen('sign-in');
  },

  async picker(phone) {
    await phone.signIn('maya');
    await phone.openTab('More');
    await phone.captureScreen('more');
    await phone.pressControl('Account menu');
    await phone.captureScreen('drawer');
    await phone.pressControl('Create or join a workspace');
    await phone.captureScreen('picker');
    await phone.pressControl('Create workspace');
    await phone.fillField('Workspace name', 'Ops');
    await phone.pressControl('Currency');
    await phone.captureScreen('currency');
    await phone.pressControl('AUD', 'radio');
    await phone.pressControl('Close');
    await phone.captureScreen('discard');
  },

  async members(phone) {
    await phone.signIn('maya');
    await phone.captureLoadStates('members', /api\/members/, async () => {
      await phone.openTab('More');
      await phone.pressControl('Members and roles');
    });
  },
};
