import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import * as MessageTextModule from '../../../src/components/Chat/MessageText';
import { fillField, pressControl } from '../../support/actions';
import {
  COMPOSER_LABEL,
  createTeam,
  openChannel,
  postMessage,
  postNotes,
} from '../../support/chat';
import { launchInChannel } from '../../support/chatApp';
import { launchApp } from '../../support/phone';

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
    // Every row renders again when the names arrive.
    await screen.findByText('2 members');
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
});
