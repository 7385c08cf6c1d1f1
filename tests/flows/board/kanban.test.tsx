import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as ticketCardModule from '../../../src/components/Board/TicketCard';
import { pressControl, waitForTextToDisappear } from '../../support/actions';
import { createTestProject, findInColumn, launchBoard } from '../../support/board';
import { dragCard, getCardPoint, getDropBarPoint, holdCard } from '../../support/kanban';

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

test('a dragged card moves before the server responds', async () => {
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
