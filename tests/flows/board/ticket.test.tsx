import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { fillField, pickDateTime, pressControl } from '../../support/actions';
import { createTestProject, deleteOpenTicket, openTicket, sendComment } from '../../support/board';
import { launchApp } from '../../support/phone';

test('a colleague’s edit neither disturbs nor is undone by a title being typed', async () => {
  const { project, ticket, fetchTicket } = await openTicket({ description: 'Original' });
  await screen.findByText('Original');
  await pressControl('Edit title and description');
  await fillField('Title', 'My title');
  await project.updateTicket(ticket, { description: 'Rewritten', assigneeId: project.admin.id });
  await screen.findByLabelText('Assignee: Ada Admin');

  await pressControl('Save');

  await waitFor(async () =>
    expect(await fetchTicket()).toMatchObject({ title: 'My title', description: 'Rewritten' }),
  );
});

test('cancelling an edit asks before the typed text is discarded', async () => {
  await openTicket();
  await pressControl('Edit title and description');
  await fillField('Title', 'My title');

  await pressControl('Cancel');
  await pressControl('Keep editing');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('My title');
});

test.each([0, 23])('a due date picked at hour %d keeps its calendar day', async (hour) => {
  const { fetchTicket } = await openTicket();

  await pickDateTime('Due date: None', new Date(2027, 2, 12, hour, 30));

  await screen.findByLabelText(/^Due date: Fri 12 Mar/);
  await waitFor(async () => expect((await fetchTicket()).dueDate).toBe('2027-03-12'));
});

test('an own comment can be edited', async () => {
  await openTicket();
  await sendComment('Frist');

  await pressControl('Comment actions');
  await pressControl('Edit comment');
  await fillField('Edit your comment', 'First');
  await pressControl('Save comment');

  expect(await screen.findByText('First')).toBeOnTheScreen();
});

test('a ticket made from a message links back to it', async () => {
  const { admin } = await createTestProject();
  const channel = await admin.callApi('POST', '/channels', {
    name: 'product',
    isPrivate: false,
    memberIds: [],
  });
  await admin.callApi('POST', `/channels/${channel.id}/messages`, {
    clientId: randomUUID(),
    body: 'Pairing fails',
  });
  await launchApp(admin);
  await pressControl(/product/);
  fireEvent(await screen.findByText('Pairing fails'), 'longPress');

  await pressControl(/^Create ticket from/);
  await pressControl('Create ticket');

  expect(await screen.findByText('View the original message')).toBeOnTheScreen();
});

test('a deleted ticket leaves the board', async () => {
  const { project } = await openTicket();

  await deleteOpenTicket();

  await screen.findByText('Add the first ticket');
  await waitFor(async () => expect(await project.listTickets()).toEqual([]));
});
