import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl } from '../../support/actions';
import { createAdmin } from '../../support/api';
import { createChannel, createTeam, openChannel, postMessage, sendText } from '../../support/chat';
import { launchInChannel } from '../../support/chatApp';
import { launchApp } from '../../support/phone';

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
  expect((await member.callApi('GET', '/channels')).items).toMatchObject([{ name: 'leadership' }]);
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

test('blocking someone makes their conversation read-only', async () => {
  const { admin, member } = await createTeam();
  await admin.callApi('POST', '/direct-conversations', { userIds: [member.id] });
  await launchApp(member);
  await openChannel('Ada Admin');

  await pressControl('Conversation details');
  await pressControl('Block direct messages', 'switch');
  await pressControl('Back');

  expect(await screen.findByText('You blocked this person')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryAllByLabelText('Start huddle').length).toBe(0));
});

test('a member adds an admin to a private channel that lost its last one', async () => {
  const { admin, member } = await createTeam();
  const otherAdmin = await admin.addMember('Olga Outsider');
  await admin.callApi('PATCH', `/members/${otherAdmin.id}`, { isAdmin: true });
  await createChannel(admin, 'leadership', { isPrivate: true, memberIds: [member.id] });
  await otherAdmin.callApi('DELETE', `/members/${admin.id}`);
  await launchInChannel(member, 'leadership');

  await pressControl('Conversation details');
  await pressControl('Add an admin');
  await pressControl('Olga Outsider', 'radio');

  expect(await screen.findByRole('button', { name: 'Members, 2' })).toBeOnTheScreen();
});
