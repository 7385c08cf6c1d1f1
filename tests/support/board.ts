import { screen, within } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { openTab } from './actions';
import { createAdmin } from './api';
import { launchApp } from './phone';

/** Returns the UTC date that is `dayOffset` days from today. */
export function getDateFromToday(dayOffset) {
  return addDays(new Date(), dayOffset).toISOString().slice(0, 10);
}

/** The project CTL of a new workspace, driven through the API as its admin's second device. */
export async function createTestProject() {
  const admin = await createAdmin();
  const { id } = await admin.callApi('POST', '/projects', { name: 'Controller', key: 'CTL' });
  const path = `/projects/${id}`;
  return {
    admin,
    path,
    createCycle: (name, startOffset, endOffset) =>
      admin.callApi('POST', `${path}/cycles`, {
        name,
        startDate: getDateFromToday(startOffset),
        endDate: getDateFromToday(endOffset),
      }),
    createTicket: (title, fields = {}) =>
      admin.callApi('POST', `${path}/tickets`, {
        clientId: randomUUID(),
        title,
        status: 'todo',
        ...fields,
      }),
    updateTicket: (ticket, fields) =>
      admin.callApi('PATCH', `/tickets/${ticket.id}`, { clientId: randomUUID(), ...fields }),
    listTickets: async () => (await admin.callApi('GET', `${path}/tickets`)).items,
  };
}

export async function launchBoard(user) {
  const phone = await launchApp(user);
  await openTab('Board');
  return phone;
}

export async function findInColumn(status, text) {
  return within(await screen.findByTestId(`kanban-column-${status}`)).findByText(text);
}
