import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { pressControl } from '../../support/actions';
import {
  chooseMessageAction,
  createChannel,
  createTeam,
  fetchMessages,
  postMessage,
  sendText,
} from '../../support/chat';
import { launchInChannel } from '../../support/chatApp';

/** Shares a deal in #general, where a member with the sales role can see it. */
async function shareDeal() {
  const team = await createTeam();
  const { admin, member, channel } = team;
  await admin.callApi('PATCH', `/members/${member.id}`, { dashboardRoles: ['sales'] });
  const deal = await admin.callApi('POST', '/deals', {
    customerName: 'Alder Hotels',
    title: 'Lobby',
    value: '6200.00',
    stage: 'proposal',
  });
  await admin.callApi('POST', `/channels/${channel.id}/cards`, {
    clientId: randomUUID(),
    recordType: 'deal',
    recordId: deal.id,
  });
  return team;
}

test('a typed ticket key shows a card that follows the ticket', async () => {
  const { admin, member } = await createTeam();
  const project = await admin.callApi('POST', '/projects', { name: 'Controller', key: 'CTL' });
  const ticket = await admin.callApi('POST', `/projects/${project.id}/tickets`, {
    clientId: randomUUID(),
    title: 'Retry pairing',
  });
  await launchInChannel(member);
  await sendText('See CTL-1');
  await screen.findByText('Retry pairing');

  await admin.callApi('PATCH', `/tickets/${ticket.id}`, {
    clientId: randomUUID(),
    status: 'done',
  });

  expect(await screen.findByText('CTL-1 · Done')).toBeOnTheScreen();
});

test('a deal’s card loses its name and amount when the viewer loses the role', async () => {
  const { admin, member } = await shareDeal();
  await launchInChannel(member);
  await screen.findByText(/6,200/);

  await admin.callApi('PATCH', `/members/${member.id}`, { dashboardRoles: [] });

  await screen.findByText('Your role can’t view this.');
  expect(screen.queryByText(/Alder|Lobby|6,200/)).toBeNull();
});

test('a record opened from its card can be shared to another channel', async () => {
  const { admin, member } = await shareDeal();
  const salesChannel = await createChannel(admin, 'sales');
  await launchInChannel(member);

  fireEvent.press(await screen.findByText('Alder Hotels · Lobby'));
  await pressControl('More actions');
  await pressControl('Share to channel');
  await pressControl('sales', 'radio');

  await screen.findByText('Shared in chat');
  expect(await fetchMessages(admin, salesChannel)).toMatchObject([{ cardType: 'deal' }]);
});

test('a message opens the ticket form with its text', async () => {
  const { admin, member, channel } = await createTeam();
  await admin.callApi('POST', '/projects', { name: 'Controller', key: 'CTL' });
  await postMessage(admin, channel, '*Pairing fails*');
  await launchInChannel(member);

  await chooseMessageAction('Pairing fails', 'Create ticket from message');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Pairing fails');
});
