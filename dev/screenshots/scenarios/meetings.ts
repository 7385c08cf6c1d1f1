import { randomUUID } from 'node:crypto';

import type { Phone, Scenarios } from '../Phone';

async function openMeetings(phone: Phone): Promise<void> {
  await phone.signIn('maya');
  await phone.openTab('Meetings');
}

export const scenarios: Scenarios = {
  async list(phone) {
    await openMeetings(phone);
    await phone.captureScreen('list');
    await phone.pressControl('Firmware 2.4 review');
    await phone.captureScreen('detail');
    await phone.pressControl('Back');
    await phone.pressControl('Past meetings');
    await phone.captureScreen('past');
    await phone.pressControl('Pairing retrospective');
    await phone.page.getByText('Add action item').scrollIntoViewIfNeeded();
    await phone.captureScreen('record');
    await phone.pressControl('Add action item');
    await phone.captureScreen('action-item-form');
    await phone.pressControl('Close');
    await phone.pressControl('Edit notes');
    await phone.captureScreen('notes-form');
  },

  async form(phone) {
    await openMeetings(phone);
    await phone.pressControl('Firmware 2.4 review');
    await phone.pressControl('Edit meeting');
    await phone.captureScreen('form');
    await phone.pressControl('Start time');
    await phone.page.getByLabel('Pick a time').fill('13:30');
    await phone.pressControl('Done');
    await phone.page.getByText('Another meeting overlaps').scrollIntoViewIfNeeded();
    await phone.captureScreen('form-conflict');
  },

  async newWorkspace(phone) {
    await phone.signUp('Ops', 'Maximiliane Alexandra Featherstonehaugh-Okafor');
    await phone.openTab('Meetings');
    await phone.captureScreen('empty');
    await phone.pressControl('Past meetings');
    await phone.captureScreen('past-empty');
    await phone.pressControl('Back');
    await phone.pressControl('Schedule meeting');
    await phone.waitForText('New meeting');
    await phone.pressControl('Schedule meeting');
    await phone.captureScreen('form-errors');
    await phone.fillField(
      'Title',
      'Quarterly review of supplier lead times and warehouse capacity in all regions',
    );
    await phone.pressControl('Add invitees');
    await phone.pressControl('Maximiliane', 'checkbox');
    await phone.pressControl('Done');
    await phone.pressControl('Schedule meeting');
    await phone.pressControl('More actions');
    await phone.pressControl('Cancel meeting');
    await phone.pressControl('Call it off');
    await phone.waitForText('This meeting was cancelled');
    await phone.openApp();
    await phone.openTab('Meetings');
    await phone.waitForText('Cancelled');
    await phone.pressControl('Quarterly review');
    await phone.captureScreen('cancelled');
    await phone.pressControl('Back');
    await phone.captureScreen('list-cancelled');
  },

  async withoutInvitation(phone) {
    await openMeetings(phone);
    await phone.page.route(/api\/meetings\//, (route) =>
      route.continue({ url: `${phone.serverUrl}/api/meetings/${randomUUID()}` }),
    );
    await phone.pressControl('Firmware 2.4 review');
    await phone.waitForText('No longer available');
    await phone.captureScreen('detail-unavailable');
  },

  async loadStates(phone) {
    await phone.signIn('maya');
    await phone.captureLoadStates('list', /api\/meetings/, () => phone.openTab('Meetings'));
    await phone.captureLoadStates('past', /isLatestFirst/, async () => {
      await phone.openTab('Meetings');
      await phone.pressControl('Past meetings');
    });
    await phone.captureLoadStates('detail', /api\/meetings\//, async () => {
      await phone.openTab('Meetings');
      await phone.pressControl('Firmware 2.4 review');
    });
  },
};
