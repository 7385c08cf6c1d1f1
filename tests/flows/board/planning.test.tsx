import { screen } from '@testing-library/react-native';

import { fillField, pickDateTime, pressControl } from '../../support/actions';
import { createAdmin } from '../../support/api';
import { createTestProject, findInColumn, launchBoard } from '../../support/board';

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
