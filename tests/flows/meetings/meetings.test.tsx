import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';

import { fillField, openTab, pickDateTime, pressControl } from '../../support/actions';
import { createAdmin } from '../../support/api';
import { downloadCalendarEvent, inviteMembers, openMeetingForm } from '../../support/meetings';
import { launchApp } from '../../support/phone';

const START = new Date(2031, 2, 24, 10, 0);

async function scheduleMeeting(overrides = {}, inviteeName = 'Ben Member') {
  const admin = await createAdmin();
  const member = await admin.addMember(inviteeName);
  const { id } = await admin.callApi('POST', '/meetings', {
    title: 'Review',
    startsAt: START,
    endsAt: addHours(START, 1),
    agenda: [],
    inviteeIds: [member.id],
    ...overrides,
  });
  return { admin, member, path: `/meetings/${id}` };
}

async function openMeeting(user) {
  const phone = await launchApp(user);
  await openTab('Meetings');
  await pressControl(/^Review/);
  return phone;
}

test('a meeting without invitees gets a field error', async () => {
  await openMeetingForm(await createAdmin());

  await pressControl('Schedule meeting');

  expect(await screen.findByText('Invite at least one person.')).toBeOnTheScreen();
});

test('an end that is not after the start gets a field error', async () => {
  await openMeetingForm(await createAdmin());
  await pickDateTime('Start time', START);

  await pickDateTime('End time', START);

  expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
});

test('the form warns of people who are already booked', async () => {
  const { admin } = await scheduleMeeting();
  await openMeetingForm(admin);

  await pickDateTime('Start date', START);
  await pickDateTime('Start time', addMinutes(START, 30));
  await inviteMembers('Ben Member');

  expect(await screen.findByText('You and Ben are already booked')).toBeOnTheScreen();
});

test('an independent parser reads punctuation, line breaks and long non-Latin text back', async () => {
  const title = `Review, "Q2"; C:\\New ${'試験会議 Проверка 👍 '.repeat(8)}end`;
  const name = 'Zoé "Z" Exemple, Jr.; مستخدم ^n';
  const { admin } = await scheduleMeeting(
    { title, agenda: ['One, two;\nEND:VEVENT'], location: 'Café; 2nd floor' },
    name,
  );

  const event = await downloadCalendarEvent(await openMeeting(admin));

  expect([
    event.summary,
    event.description,
    event.location,
    event.attendees[0].getParameter('cn'),
  ]).toEqual([title, '1. One, two;\nEND:VEVENT', 'Café; 2nd floor', name]);
});

test('an invitee accepts', async () => {
  const { admin, member, path } = await scheduleMeeting();
  await openMeeting(member);

  await pressControl('Accept');

  await screen.findByText('You’re going');
  expect((await admin.callApi('GET', path)).invitees).toEqual([
    { userId: member.id, rsvp: 'accepted' },
  ]);
});

test('an invitee sees a cancellation live', async () => {
  const { admin, member, path } = await scheduleMeeting();
  await openMeeting(member);
  await screen.findByText('Are you going?');

  await admin.callApi('POST', `${path}/cancel`);

  expect(await screen.findByText('This meeting was cancelled')).toBeOnTheScreen();
});

test('the organiser moves a meeting', async () => {
  await openMeeting((await scheduleMeeting()).admin);

  await pressControl('Edit meeting');
  await pickDateTime('Start time', addHours(START, 4));
  await pressControl('Save changes');

  expect(await screen.findByText(/14:00–15:00/)).toBeOnTheScreen();
});

test('a meeting with a channel leads into its huddle', async () => {
  const { admin } = await scheduleMeeting();
  await admin.callApi('POST', '/channels', { name: 'product', isPrivate: false, memberIds: [] });
  await openMeeting(admin);
  await pressControl('Edit meeting');
  await pressControl('Huddle channel');
  await pressControl(/product/, 'radio');
  await pressControl('Save changes');

  await pressControl('Join huddle');

  expect(await screen.findByRole('button', { name: /^Leave/ })).toBeOnTheScreen();
});

test('a past meeting takes notes', async () => {
  const { admin } = await scheduleMeeting({
    startsAt: '2020-03-24T10:00Z',
    endsAt: '2020-03-24T11:00Z',
  });
  await launchApp(admin);
  await openTab('Meetings');
  await pressControl('Past meetings');
  await pressControl(/^Review/);

  await pressControl('Add notes');
  await fillField('Notes', 'We ship on Friday.');
  await pressControl('Save notes');

  expect(await screen.findByText('We ship on Friday.')).toBeOnTheScreen();
});

test('notes that a colleague saves meanwhile are kept', async () => {
  const { admin, path } = await scheduleMeeting();
  await openMeeting(admin);
  await pressControl('Add notes');
  await fillField('Notes', 'We ship on Friday.');
  await admin.callApi('PATCH', path, { notes: 'Ben orders lamps.' });

  await pressControl('Save notes');

  expect(await screen.findByText('Ben orders lamps.\nWe ship on Friday.')).toBeOnTheScreen();
});

test('an action item becomes a ticket in one tap', async () => {
  const { admin } = await scheduleMeeting();
  await admin.callApi('POST', '/projects', { name: 'Controller', key: 'CTL' });
  await openMeeting(admin);
  await pressControl('Add action item');
  await fillField('What needs doing', 'Order lamps');
  await pressControl('Save action item');

  await pressControl('Make ticket of Order lamps');

  expect(await screen.findByText('CTL-1 · Todo')).toBeOnTheScreen();
});

test('a meeting that is edited and scheduled again after a lost response keeps the edit', async () => {
  const admin = await createAdmin();
  await admin.addMember('Ben Member');
  const phone = await openMeetingForm(admin);
  await fillField('Title', 'Reveiw');
  await inviteMembers('Ben Member');
  phone.network.failNextRequest(/POST .*meetings$/, 'drop-response');
  await pressControl('Schedule meeting');
  await screen.findAllByText('You’re offline');
  await fillField('Title', 'Review');

  await pressControl('Schedule meeting');

  await screen.findByText('Meeting scheduled');
  expect((await admin.callApi('GET', '/meetings')).items).toMatchObject([{ title: 'Review' }]);
});
