import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';

import type { MemberPage, ProjectResponse } from '../../../src/api/generated';
import { joinWorkspace } from '../joinWorkspace';
import type { Phone, Scenarios } from '../Phone';
import { pickFiles } from '../pickFiles';

async function planAsAdmin(phone: Phone): Promise<void> {
  const now = new Date();
  const { id } = await phone.callApi<ProjectResponse>('POST', '/projects', {
    name: 'Showroom',
    key: 'SHOW',
  });
  await phone.callApi('POST', `/projects/${id}/cycles`, {
    name: 'Cycle 1',
    startDate: addDays(now, -2).toISOString().slice(0, 10),
    endDate: addDays(now, 4).toISOString().slice(0, 10),
  });
  await phone.callApi('POST', '/channels', { name: 'general', isPrivate: false, memberIds: [] });
  const { items: members } = await phone.callApi<MemberPage>('GET', '/members');
  const startsAt = addDays(startOfHour(now), 1);
  await phone.callApi('POST', '/meetings', {
    title: 'Showroom kickoff',
    startsAt,
    endsAt: addHours(startsAt, 1),
    agenda: ['Layout', 'Who does what'],
    inviteeIds: members.map(({ userId }) => userId),
  });
}

async function completeTicket(phone: Phone): Promise<void> {
  await phone.pressControl('New ticket');
  await phone.fillField('Title', 'Hang the brass pendants');
  await phone.pressControl('0 pts');
  await phone.pressControl('5 pts', 'radio');
  await phone.pressControl('Assignee');
  await phone.captureScreen('02-assignee');
  await phone.pressControl('Lena', 'radio');
  await phone.pressControl('Cycle:');
  await phone.pressControl('Cycle 1', 'radio');
  await phone.pressControl('Create ticket');
  await phone.pressControl('SHOW-1');
  await pickFiles(phone, 'Attach a file', { 'Ceiling plan.pdf': 90_000 });
  await phone.fillField('Add a comment', 'Six are up. The seventh needs a longer cable.');
  await phone.pressControl('Send comment');
  await phone.pressControl('Comment actions');
  await phone.pressControl('Edit comment');
  await phone.fillField('Edit your comment', 'All seven are up.');
  await phone.captureScreen('03-comment');
  await phone.pressControl('Save comment');
  await phone.waitForText('edited');
  await phone.pressControl('Todo, Status');
  await phone.pressControl('Done', 'radio');
  await phone.pressControl('Back');
  await phone.captureScreen('04-board');
  await phone.pressControl('Progress');
  await phone.waitForText('All done');
  await phone.captureScreen('05-progress');
  await phone.pressControl('Back');
}

async function attendMeetings(phone: Phone): Promise<void> {
  await phone.openTab('Meetings');
  await phone.pressControl('Showroom kickoff');
  await phone.captureScreen('06-invitation');
  await phone.pressControl('Accept');
  await phone.waitForText('You’re going');
  await phone.pressControl('Back');
  await phone.pressControl('Schedule meeting');
  await phone.fillField('Title', 'Lighting walk-through');
  await phone.pressControl('Add agenda item');
  await phone.fillField('Agenda item 1', 'Check the dimming');
  await phone.pressControl('Add invitees');
  await phone.pressControl('Maya', 'checkbox');
  await phone.pressControl('Done');
  await phone.pressControl('Schedule meeting');
  await phone.pressControl('Add notes');
  await phone.fillField('Notes', 'The back row flickers below 10%.');
  await phone.pressControl('Save notes');
  await phone.pressControl('Add action item');
  await phone.fillField('What needs doing', 'Replace the back row’s driver');
  await phone.pressControl('Save action item');
  await phone.pressControl('Make ticket');
  await phone.waitForText('SHOW-2');
  await phone.captureScreen('07-meeting-record');
  await phone.pressControl('Back');
}

async function shareDocument(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await phone.pressControl('Documents');
  await pickFiles(phone, 'Upload files', { 'Scan 0042.pdf': 240_000 });
  await phone.pressControl('Actions for Scan');
  await phone.pressControl('Rename');
  await phone.fillField('Name', 'Wiring certificate');
  await phone.pressControl('Save name');
  await phone.pressControl('Actions for Wiring');
  await phone.pressControl('Share to channel');
  await phone.pressControl('general', 'radio');
  await phone.waitForText('File shared');
  await phone.captureScreen('08-document-shared');
  await phone.pressControl('Back');
}

export const scenarios: Scenarios = {
  async week(phone) {
    await phone.signUp('Halden Lighting');
    await joinWorkspace(phone, 'Lena Fischer', []);
    await phone.openTab('Board');
    await phone.captureScreen('01-no-projects');
    await planAsAdmin(phone);
    await completeTicket(phone);
    await attendMeetings(phone);
    await shareDocument(phone);
    await phone.pressControl('Inventory');
    await phone.captureScreen('09-no-inventory');
  },
};
