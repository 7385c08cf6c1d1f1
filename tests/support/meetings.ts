import { screen, waitFor } from '@testing-library/react-native';
import ICAL from 'ical.js';

import { fillField, openTab, pressControl } from './actions';
import { launchApp } from './phone';

/** Presses "Download .ics", and reads the shared file with a parser that the server does not use. */
export async function downloadCalendarEvent(phone) {
  await pressControl('Download .ics');
  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  const calendar = new ICAL.Component(
    ICAL.parse(phone.fileSystem.readFile(phone.sharedFiles[0]).toString()),
  );
  return new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
}

export async function openMeetingForm(user) {
  const phone = await launchApp(user);
  await openTab('Meetings');
  await pressControl('Schedule meeting');
  await fillField('Title', 'Cycle planning');
  return phone;
}

export async function inviteMembers(...names) {
  await pressControl('Add invitees');
  for (const name of names) {
    await pressControl(name, 'checkbox');
    await screen.findByRole('checkbox', { name, checked: true });
  }
  await pressControl('Done');
}
