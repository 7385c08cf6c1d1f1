import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { fillField, pressControl, waitForTextToDisappear } from '../../support/actions';
import { chooseMessageAction, createTeam, postMessage, sendText } from '../../support/chat';
import { launchInChannel } from '../../support/chatApp';

async function launchWithMessage(body) {
  const { member, channel } = await createTeam();
  await postMessage(member, channel, body);
  const phone = await launchInChannel(member);
  await screen.findByText(body);
  return phone;
}

test('an emoji from the picker becomes a reaction', async () => {
  await launchWithMessage('Shipped');

  await chooseMessageAction('Shipped', 'More emoji');
  await fillField('Search emoji', 'thumbs up');
  await pressControl('Change skin tone');
  await pressControl('Medium skin tone');
  await pressControl('thumbs up');

  expect(await screen.findByLabelText('👍🏽 1')).toBeOnTheScreen();
});

test('a reaction shows without a response', async () => {
  const phone = await launchWithMessage('Shipped');
  phone.network.setWebSocketsAllowed(false);
  phone.network.holdNextResponse(/\/api\/events/);
  phone.network.holdNextResponse(/reactions/);

  await chooseMessageAction('Shipped', 'React with 🎉');

  expect(await screen.findByRole('button', { name: '🎉 1' })).toBeOnTheScreen();
});

test('a reaction that cannot be sent is taken back', async () => {
  const phone = await launchWithMessage('Shipped');
  phone.setAirplaneMode(true);

  await chooseMessageAction('Shipped', 'React with 🎉');

  await screen.findByRole('alert', { name: 'You’re offline' });
  await waitForTextToDisappear('🎉');
});

test('the author edits a message', async () => {
  await launchWithMessage('Tuesday');

  await chooseMessageAction('Tuesday', 'Edit message');
  await screen.findByDisplayValue('Tuesday');
  await fillField('Edit message', 'Thursday');
  await pressControl('Save');

  expect(await screen.findByText('Thursday (edited)')).toBeOnTheScreen();
});

test('the author deletes a message', async () => {
  await launchWithMessage('Wrong channel');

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
