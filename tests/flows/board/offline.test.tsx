import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { fillField, openTab, pressControl } from '../../support/actions';
import {
  createTestProject,
  deleteOpenTicket,
  findInColumn,
  launchBoard,
  openTicket,
  sendComment,
} from '../../support/board';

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

test('a deleted ticket stays deleted although the response to its creation was lost', async () => {
  const project = await createTestProject();
  const phone = await launchBoard(project.admin);
  await pressControl('New ticket');
  await fillField('Title', 'Filed twice');
  phone.network.setWebSocketsAllowed(false);
  phone.network.holdNextResponse(/POST .*\/tickets$/);
  await pressControl('Create ticket');
  await waitFor(async () => expect(await project.listTickets()).toHaveLength(1));
  phone.setAirplaneMode(true);
  await pressControl(/, Filed twice,/);
  await deleteOpenTicket();
  await screen.findByText('Add the first ticket');

  phone.setAirplaneMode(false);

  await waitFor(async () => expect(await project.listTickets()).toEqual([]));
});
