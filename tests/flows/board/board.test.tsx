import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import * as ticketCardModule from '../../../src/components/Board/TicketCard';
import {
  fillField,
  openTab,
  pickDateTime,
  pressControl,
  waitForTextToDisappear,
} from '../../support/actions';
import { createAdmin } from '../../support/api';
import { createTestProject, findInColumn, launchBoard } from '../../support/board';
import { dragCard, getCardPoint, getDropBarPoint, holdCard } from '../../support/kanban';
import { launchApp } from '../../support/phone';

async function openTicket(fields = {}) {
  const project = await createTestProject();
  const ticket = await project.createTicket('Retry pairing', fields);
  const phone = await launchBoard(project.admin);
  await pressControl(/^CTL-1,/);
  await screen.findByText('No comments yet.');
  const fetchTicket = () => project.admin.callApi('GET', `/tickets/${ticket.id}`);
  return { project, ticket, phone, fetchTicket };
}

async function sendComment(text) {
  await fillField('Add a comment', text);
  await pressControl('Send comment');
  await screen.findByText(text);
}

test('a new workspace gets its first project and ticket', async () => {
  await launchBoard(await createAdmin());

  await pressControl('Create project');
  await fillField('Name', 'Website');
  await pressControl('Create project');
  await pressControl('New ticket');
  await fillField('Title', 'Dealer map');
  await pressControl('Create ticket');

  expect(await findInColumn('todo', 'WEB-1')).toBeOnTheScreen();
});

test('a move on another device appears, and renders only the moved card', async () => {
  const renderSpy = jest.spyOn(ticketCardModule, 'default');
  const project = await createTestProject();
  await project.createTicket('Group lamps');
  const ticket = await project.createTicket('Retry pairing', { assigneeId: project.admin.id });
  await launchBoard(project.admin);
  await screen.findByRole('button', { name: /Retry pairing.*Ada Admin/ });
  await project.updateTicket(ticket, { points: 3 });
  await screen.findByRole('button', { name: /Retry pairing.*3 pts/ });
  renderSpy.mockClear();

  await project.updateTicket(ticket, { status: 'done' });

  await findInColumn('done', 'Retry pairing');
  expect(new Set(renderSpy.mock.calls.map(([props]) => props.ticket.title))).toEqual(
    new Set(['Retry pairing']),
  );
});

test('a dragged card moves before the server answers', async () => {
  const project = await createTestProject();
  await project.createTicket('Retry pairing');
  const phone = await launchBoard(project.admin);
  await findInColumn('todo', 'Retry pairing');
  phone.network.setReachable(false);

  dragCard(getCardPoint(1, 0), getCardPoint(2, 0));

  expect(await findInColumn('in_progress', 'Pending')).toBeOnTheScreen();
});

test('a drag within a column is saved as the new order', async () => {
  const project = await createTestProject();
  for (const title of ['Third', 'Second', 'First']) {
    await project.createTicket(title);
  }
  await launchBoard(project.admin);
  await findInColumn('todo', 'First');

  dragCard(getCardPoint(1, 2), getCardPoint(1, 1));

  await waitFor(async () =>
    expect((await project.listTickets()).map(({ title }) => title)).toEqual([
      'First',
      'Third',
      'Second',
    ]),
  );
});

test('a colleague’s new ticket appears only after the drag', async () => {
  const project = await createTestProject();
  await project.createTicket('Retry pairing', { status: 'backlog' });
  await launchBoard(project.admin);
  await findInColumn('backlog', 'Retry pairing');
  const drag = holdCard(getCardPoint(0, 0));
  await screen.findByText('Drop here');

  await project.createTicket('Arrived meanwhile');

  await waitFor(async () =>
    expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain(
      'Arrived meanwhile',
    ),
  );
  expect(screen.queryByText('Arrived meanwhile')).toBeNull();
  drag.release();
  expect(await findInColumn('todo', 'Arrived meanwhile')).toBeOnTheScreen();
});

test('a drag renders when its target changes, and not on each frame', async () => {
  const renderSpy = jest.spyOn(ticketCardModule, 'default');
  const project = await createTestProject();
  await project.createTicket('Retry pairing', { status: 'backlog' });
  await launchBoard(project.admin);
  await findInColumn('backlog', 'Retry pairing');
  const target = getDropBarPoint(3);
  const drag = holdCard(getCardPoint(0, 0));
  await findInColumn('backlog', 'Drop here');
  renderSpy.mockClear();

  for (let frame = 0; frame < 30; frame += 1) {
    drag.moveTo({ ...target, y: target.y + frame });
    await new Promise(requestAnimationFrame);
  }

  await findInColumn('review', 'Drop here');
  expect(renderSpy.mock.calls.length).toBeLessThan(10);
});

test('a screen reader moves a card with the Move to action', async () => {
  const project = await createTestProject();
  await project.createTicket('Retry pairing');
  await launchBoard(project.admin);

  fireEvent(await screen.findByRole('button', { name: /^CTL-1,/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'move' },
  });
  await pressControl('Review');

  expect(await findInColumn('review', 'Retry pairing')).toBeOnTheScreen();
});

test('a long column mounts a window of its cards and loads the rest on demand', async () => {
  const project = await createTestProject();
  await Promise.all(Array.from({ length: 30 }, () => project.createTicket('Ticket')));
  await launchBoard(project.admin);
  await screen.findByRole('heading', { name: 'Todo, 30, 0 pts' });

  await pressControl('Show more');

  await waitForTextToDisappear('Show more');
  expect(screen.getAllByText('Ticket').length).toBeLessThan(20);
});

test('a filter and its cached board survive an offline restart', async () => {
  const project = await createTestProject();
  await project.createTicket('Unassigned work');
  await project.createTicket('My work', { assigneeId: project.admin.id });
  const phone = await launchBoard(project.admin);
  await pressControl('Mine');
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toContainEqual(
      expect.stringContaining(`"assigneeId":"${project.admin.id}"`),
    ),
  );
  phone.setAirplaneMode(true);

  await phone.restartApp();

  await openTab('Board');
  await findInColumn('todo', 'My work');
  expect(screen.queryByText('Unassigned work')).toBeNull();
});

test('a ticket created, edited and commented on offline survives a restart and applies once', async () => {
  const project = await createTestProject();
  const phone = await launchBoard(project.admin);
  await pressControl('New ticket');
  phone.setAirplaneMode(true);
  await fillField('Title', 'Written offline');
  await pressControl('Create ticket');
  await pressControl(/^New ticket, Written offline/);
  await pressControl('No priority, Priority');
  await pressControl('High', 'radio');
  await sendComment('Seen on the train');

  await phone.restartApp();
  phone.network.failNextRequest(/POST .*\/tickets$/, 'drop-response');
  phone.setAirplaneMode(false);

  await openTab('Board');
  await pressControl('CTL-1, Written offline, High, 0 pts');
  await screen.findByRole('button', { name: 'Comment actions' });
  expect(screen.getAllByText('Seen on the train')).toHaveLength(1);
  expect(await project.listTickets()).toMatchObject([{ number: 1, priority: 'high' }]);
});

test('an offline edit merges with a colleague’s changes to other fields', async () => {
  const { project, ticket, phone, fetchTicket } = await openTicket();
  phone.setAirplaneMode(true);
  await pressControl('No priority, Priority');
  await pressControl('Urgent', 'radio');
  await project.updateTicket(ticket, { description: 'Rewritten', status: 'done' });

  phone.setAirplaneMode(false);

  await waitFor(async () =>
    expect(await fetchTicket()).toMatchObject({
      priority: 'urgent',
      description: 'Rewritten',
      status: 'done',
    }),
  );
});

test('a refused comment is explained and keeps its text', async () => {
  const { project, ticket, phone } = await openTicket();
  phone.setAirplaneMode(true);
  await sendComment('A long thought');
  await project.admin.callApi('DELETE', `/tickets/${ticket.id}`);

  phone.setAirplaneMode(false);

  await pressControl('Review unsaved changes');
  await screen.findByText('Comment on “Retry pairing”');
  expect(screen.getByText('A long thought')).toBeOnTheScreen();
  expect(screen.getByText('This ticket was deleted.')).toBeOnTheScreen();
});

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

test('a file attached offline is uploaded on reconnect', async () => {
  const { phone, fetchTicket } = await openTicket();
  phone.setAirplaneMode(true);
  phone.stagePickedFile('pairing.log', 'timeout');
  await pressControl('Attach a file');
  await pressControl('Choose a file');
  await screen.findByText('pairing.log');

  phone.setAirplaneMode(false);

  await waitFor(async () =>
    expect((await fetchTicket()).attachments).toMatchObject([{ name: 'pairing.log' }]),
  );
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
  await openTicket();

  await pressControl('More actions');
  await pressControl('Delete ticket');
  await pressControl('Delete');

  expect(await screen.findByText('Add the first ticket')).toBeOnTheScreen();
});

test('overlapping cycle dates get a field error', async () => {
  const project = await createTestProject();
  await project.createCycle('Cycle 1', -3, 10);
  await launchBoard(project.admin);
  await pressControl('Controller, Ops');
  await pressControl('Cycles and modules');
  await pressControl('New cycle');

  await pickDateTime('First day', new Date());
  await pressControl('Create cycle');

  expect(await screen.findByText('These dates overlap Cycle 1.')).toBeOnTheScreen();
});

test('the unfinished tickets of an ended cycle are carried over', async () => {
  const project = await createTestProject();
  const endedCycle = await project.createCycle('Cycle 1', -15, -2);
  const nextCycle = await project.createCycle('Cycle 2', -1, 12);
  await project.createTicket('Unfinished', { cycleId: endedCycle.id });
  await launchBoard(project.admin);

  await pressControl('Carry over');
  await pressControl('Cycle 2', 'radio');

  await screen.findByText('1 ticket moved');
  expect(await project.listTickets()).toMatchObject([{ cycleId: nextCycle.id }]);
});
