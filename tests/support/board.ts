import { screen, within } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { randomUUID } from 'node:crypto';

import { fillField, openTab, pressControl } from './actions';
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

export async function openTicket(fields = {}) {
  const project = await createTestProject();
  const ticket = await project.createTicket('Retry pairing', fields);
  const phone = await launchBoard(project.admin);
  await pressControl(/^CTL-1,/);
  await screen.findByText('No comments yet.');
  const fetchTicket = () => project.admin.callApi('GET', `/tickets/${ticket.id}`);
  return { project, ticket, phone, fetchTicket };
}

export async function sendComment(text) {
  await fillField('Add a comment', text);
  await pressControl('Send comment');
  await screen.findByText(text);
}

export async function deleteOpenTicket() {
  await pressControl('More actions');
  await pressControl('Delete ticket');
  await pressControl('Delete');
}
