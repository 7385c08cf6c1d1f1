import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { ScrollView } from 'react-native';

import * as MessageTextModule from '../../../src/components/Chat/MessageText';
import { fillField, pressControl, waitForTextToDisappear } from '../../support/actions';
import { createAdmin } from '../../support/api';
import {
  chooseMessageAction,
  COMPOSER_LABEL,
  createChannel,
  createTeam,
  fetchBodies,
  fetchMessages,
  openChannel,
  postMessage,
  postNotes,
  sendText,
} from '../../support/chat';
import { launchApp } from '../../support/phone';

async function launchInChannel(user) {
  const phone = await launchApp(user);
  await openChannel();
  return phone;
}

describe('channels', () => {
  test('an admin creates a private channel with a member', async () => {
    const admin = await createAdmin();
    const member = await admin.addMember();
    await launchApp(admin);

    await pressControl('Create channel');
    await fillField('Name', 'leadership');
    await pressControl('Private channel', 'switch');
    await pressControl('Add members');
    await pressControl('Ben Member', 'checkbox');
    await pressControl('Done');
    await pressControl('Create channel');

    expect(await screen.findByText('Private · 2 members')).toBeOnTheScreen();
    expect((await member.callApi('GET', '/channels')).items).toMatchObject([
      { name: 'leadership' },
    ]);
  });

  test('unread and mention counts rise live, and clear once the channel is read', async () => {
    const { admin, member, channel } = await createTeam();
    await launchApp(member);
    await screen.findByText('general');

    await postMessage(admin, channel, 'Morning');
    await postMessage(admin, channel, `<@${member.id}> quote is ready`);
    await pressControl('general, 2 unread, 1 mention');
    await screen.findByText('New messages');
    await pressControl('Back');

    expect(await screen.findByLabelText('general')).toBeOnTheScreen();
  });

  test('removal from a private channel closes its open screen', async () => {
    const { admin, member } = await createTeam();
    const channel = await createChannel(admin, 'leadership', {
      isPrivate: true,
      memberIds: [member.id],
    });
    await postMessage(admin, channel, 'Confidential');
    await launchApp(member);
    await openChannel('leadership');
    await screen.findByText('Confidential');

    await admin.callApi('DELETE', `/channels/${channel.id}/members/${member.id}`);

    await screen.findByText('No longer available');
    expect(screen.queryByText('Confidential')).toBeNull();
  });

  test('a member starts a direct conversation', async () => {
    const { admin, member } = await createTeam();
    await launchApp(member);

    await pressControl('New conversation');
    await pressControl('Ada Admin', 'checkbox');
    await pressControl('Start conversation');
    await sendText('Got a minute?');

    await waitFor(async () =>
      expect((await admin.callApi('GET', '/notifications')).items).toMatchObject([
        { kind: 'direct_message', body: 'Got a minute?' },
      ]),
    );
  });

  test('blocking someone replaces the composer of their conversation', async () => {
    const { admin, member } = await createTeam();
    await admin.callApi('POST', '/direct-conversations', { userIds: [member.id] });
    await launchApp(member);
    await openChannel('Ada Admin');

    await pressControl('Conversation details');
    await pressControl('Block direct messages', 'switch');
    await pressControl('Back');

    expect(await screen.findByText('You blocked this person')).toBeOnTheScreen();
  });
});

describe('messages', () => {
  test('a chosen suggestion is sent as a mention', async () => {
    const { admin, member, channel } = await createTeam();
    await launchInChannel(admin);

    await fillField(COMPOSER_LABEL, 'Thanks @be');
    await pressControl('Ben Member, mention');
    await pressControl('Send');

    await waitFor(async () =>
      expect(await fetchBodies(admin, channel)).toEqual([`Thanks <@${member.id}>`]),
    );
  });

  test('a reply stays in its thread, and the channel counts it', async () => {
    const { admin, member, channel } = await createTeam();
    await postMessage(admin, channel, 'Ship on Friday?');
    await launchInChannel(member);

    await chooseMessageAction('Ship on Friday?', 'Reply in thread');
    await screen.findByText('No replies yet');
    await sendText('Agreed');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: '1 reply' })).toBeOnTheScreen();
    expect(screen.queryByText('Agreed')).toBeNull();
  });

  test('an emoji from the picker becomes a reaction', async () => {
    const { admin, member, channel } = await createTeam();
    await postMessage(admin, channel, 'Shipped');
    await launchInChannel(member);
    // rn-emoji-keyboard uses SafeAreaView and InteractionManager, which are deprecated.
    const warn = jest.spyOn(console, 'warn').mockImplementation();

    await chooseMessageAction('Shipped', 'More emoji');
    fireEvent.press(await screen.findByText('😀'));
    warn.mockRestore();

    expect(await screen.findByLabelText('😀 1')).toBeOnTheScreen();
  });

  test('the author edits a message', async () => {
    const { member, channel } = await createTeam();
    await postMessage(member, channel, 'Tuesday');
    await launchInChannel(member);

    await chooseMessageAction('Tuesday', 'Edit message');
    await screen.findByDisplayValue('Tuesday');
    await fillField('Edit message', 'Thursday');
    await pressControl('Save');

    expect(await screen.findByText('Thursday (edited)')).toBeOnTheScreen();
  });

  test('the author deletes a message', async () => {
    const { member, channel } = await createTeam();
    await postMessage(member, channel, 'Wrong channel');
    await launchInChannel(member);

    await chooseMessageAction('Wrong channel', 'Delete message');
    await pressControl('Delete');

    expect(await screen.findByText('This message was deleted.')).toBeOnTheScreen();
  });

  test('copied text has names for mentions', async () => {
    const { admin, member, channel } = await createTeam();
    await postMessage(admin, channel, `Ask <@${member.id}>`);
    await launchInChannel(member);

    await chooseMessageAction('@Ben Member', 'Copy text');

    await screen.findByText('Text copied');
    expect(await Clipboard.getStringAsync()).toBe('Ask @Ben Member');
  });

  test('a member reports a message', async () => {
    const { admin, member, channel } = await createTeam();
    await postMessage(admin, channel, 'Buy now');
    await launchInChannel(member);

    await chooseMessageAction('Buy now', 'Report message');
    await fillField('What’s wrong with it?', 'Spam');
    await pressControl('Send report');

    await screen.findByText('Reported to the admins');
    expect((await admin.callApi('GET', '/message-reports')).items).toMatchObject([
      { reason: 'Spam' },
    ]);
  });

  test('an old message opens in place, with a way to the latest one', async () => {
    const { admin, member, channel } = await createTeam();
    const messages = await postNotes(member, channel, 1, 60);
    await member.callApi('POST', `/messages/${messages[4].id}/reports`, { reason: 'Spam' });
    await launchApp(admin);

    await pressControl('Reported messages');
    await pressControl('Open');
    await screen.findByText('Note 6');
    expect(screen.queryByText('Note 60')).toBeNull();
    await pressControl('Jump to latest');

    expect(await screen.findByText('Note 60')).toBeOnTheScreen();
  });

  test('a draft survives a restart', async () => {
    const phone = await launchInChannel((await createTeam()).member);
    await fillField(COMPOSER_LABEL, 'Half a thought');

    await phone.restartApp();
    await openChannel();

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('the typing indicator shows until the message arrives', async () => {
    const { admin, member, channel } = await createTeam();
    await launchInChannel(member);
    const socket = new WebSocket(`${process.env.TEST_SERVER_URL}/api/events/socket`);
    await once(socket, 'open');
    socket.send(JSON.stringify({ token: admin.session.token, workspaceId: admin.workspace.id }));

    await waitFor(() => {
      socket.send(JSON.stringify({ type: 'typing', channelId: channel.id }));
      screen.getByText('Ada is typing…');
    });
    socket.close();
    await once(socket, 'close');
    await postMessage(admin, channel, 'Done');

    await screen.findByText('Done');
    expect(screen.queryByText('Ada is typing…')).toBeNull();
  });

  test('the newest message stays in view when the keyboard and a long draft shorten the list', async () => {
    const { member, channel } = await createTeam();
    await postMessage(member, channel, 'Newest');
    await launchInChannel(member);
    await screen.findByText('Newest');
    await fillField(COMPOSER_LABEL, '1\n2\n3\n4\n5\n6');
    ScrollView.prototype.scrollToEnd.mockClear();

    fireEvent(screen.getByLabelText('Messages'), 'layout', {
      nativeEvent: { layout: { height: 200 } },
    });

    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
  });
});

describe('records', () => {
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

  test('the inbox entry of a reply opens its thread', async () => {
    const { admin, member, channel } = await createTeam();
    const root = await postMessage(member, channel, 'Ship on Friday?');
    await postMessage(admin, channel, 'Agreed', { threadId: root.id });
    await launchApp(member);

    await pressControl(/^Inbox/);
    await pressControl(/replied to a thread/);

    await screen.findByRole('heading', { name: 'Thread' });
    expect(await screen.findByText('Agreed')).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  let renderMessageText;
  const getRenderedBodies = () => [
    ...new Set(renderMessageText.mock.calls.map(([{ body }]) => body)),
  ];

  async function launchWithNotes(count) {
    const team = await createTeam();
    const phone = await launchApp(team.member);
    await postNotes(team.member, team.channel, 1, count);
    await screen.findByText(`You: Note ${count}`);
    await openChannel();
    await screen.findByText(`Note ${count}`);
    renderMessageText.mockClear();
    return { ...team, phone };
  }

  beforeEach(() => {
    renderMessageText = jest.spyOn(MessageTextModule, 'default');
  });
  afterEach(() => renderMessageText.mockRestore());

  test('a new message renders only its own row, without fetching the history', async () => {
    const { admin, channel, phone } = await launchWithNotes(5);
    phone.network.requests.length = 0;

    await postMessage(admin, channel, 'Arrived');
    await screen.findByText('Arrived');

    expect(getRenderedBodies()).toEqual(['Arrived']);
    expect(phone.network.requests.filter((request) => request.includes('/messages'))).toEqual([]);
  });

  test('typing renders no message row', async () => {
    await launchWithNotes(5);

    await fillField(COMPOSER_LABEL, 'a');

    expect(getRenderedBodies()).toEqual([]);
  });

  test('a long history mounts only the rows near the screen', async () => {
    await launchWithNotes(50);

    expect(screen.getAllByText(/^Note/).length).toBeLessThan(30);
  });

  test('a reaction shows without a response', async () => {
    const { phone } = await launchWithNotes(1);
    phone.network.setWebSocketsAllowed(false);
    phone.network.holdNextResponse(/\/api\/events/);
    phone.network.holdNextResponse(/reactions/);

    await chooseMessageAction('Note 1', 'React with 🎉');

    expect(await screen.findByRole('button', { name: '🎉 1' })).toBeOnTheScreen();
  });

  test('a reaction that cannot be sent is taken back', async () => {
    const { phone } = await launchWithNotes(1);
    phone.setAirplaneMode(true);

    await chooseMessageAction('Note 1', 'React with 🎉');

    await screen.findByRole('alert', { name: 'You’re offline' });
    await waitForTextToDisappear('🎉');
  });
});
