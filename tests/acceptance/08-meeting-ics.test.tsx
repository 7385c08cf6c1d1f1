import { screen } from '@testing-library/react-native';

import { fillField, pickDateTime, pressControl } from '../support/actions';
import { createAdmin } from '../support/api';
import { downloadCalendarEvent, inviteMembers, openMeetingForm } from '../support/meetings';

test('the .ics of a 10:00–11:00 meeting with two invitees has that time and two attendees', async () => {
  const admin = await createAdmin();
  const invitees = [await admin.addMember('Priya Nair'), await admin.addMember('Jonas Berg')];
  const start = new Date(2031, 2, 24, 10, 0);
  const phone = await openMeetingForm(admin);
  await pickDateTime('Start date', start);
  await pickDateTime('Start time', start);
  await pressControl('Add agenda item');
  await fillField('Agenda item 1', 'Assign owners');
  await inviteMembers('Priya Nair', 'Jonas Berg');
  await pressControl('Schedule meeting');
  await screen.findByText(/10:00–11:00/);

  const event = await downloadCalendarEvent(phone);

  expect(phone.sharedFiles).toMatchObject([{ name: 'Cycle planning.ics', mime: 'text/calendar' }]);
  expect([event.summary, event.description]).toEqual(['Cycle planning', '1. Assign owners']);
  expect([event.startDate.toJSDate(), event.endDate.toJSDate()]).toEqual([
    start,
    new Date(2031, 2, 24, 11, 0),
  ]);
  expect(event.attendees.map((attendee) => attendee.getFirstValue())).toEqual(
    invitees.map(({ email }) => `mailto:${email}`),
  );
});
