import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/actions';
import { createTestProject, findInColumn, launchBoard } from '../support/board';
import { dragCard, getCardPoint, getDropBarPoint } from '../support/kanban';

test('dragging a 5-point ticket to Done completes it and lowers the burndown by 5', async () => {
  const project = await createTestProject();
  const cycle = await project.createCycle('Cycle 1', -3, 10);
  await project.createTicket('Group lamps', { points: 8, cycleId: cycle.id });
  const ticket = await project.createTicket('Retry pairing', { points: 5, cycleId: cycle.id });
  await launchBoard(project.admin);
  await pressControl('Progress');
  await screen.findByLabelText('Burndown: 13 of 13 points remaining');
  await pressControl('Back');
  await findInColumn('todo', 'Retry pairing');

  dragCard(getCardPoint(1, 0), getDropBarPoint(4));

  await findInColumn('done', 'Retry pairing');
  await pressControl('Progress');
  expect(await screen.findByLabelText('Burndown: 8 of 13 points remaining')).toBeOnTheScreen();
  expect(await project.admin.callApi('GET', `/tickets/${ticket.id}`)).toMatchObject({
    status: 'done',
    completedAt: expect.any(String),
  });
});
