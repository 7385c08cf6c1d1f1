import { screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../support/actions';
import {
  attachFile,
  chooseMessageAction,
  createTeam,
  fetchMessages,
  openChannel,
  postFile,
  sendText,
} from '../support/chat';
import { launchApp } from '../support/phone';

const PDF_CONTENT = Buffer.alloc(2 * 1024 * 1024, '%PDF-1.7\n');

test('device 1 sends a 2 MB PDF and sees the reaction of device 2', async () => {
  const { admin, member, channel } = await createTeam();
  const phone = await launchApp(admin);
  await openChannel();

  await attachFile(phone, 'report.pdf', PDF_CONTENT);
  await screen.findByText('report.pdf');
  await sendText('The report');
  await screen.findByText('PDF · 2 MB');
  const [message] = await fetchMessages(member, channel);
  await member.callApi('POST', `/messages/${message.id}/reactions`, { emoji: '👍' });

  expect(message.attachments).toMatchObject([
    { name: 'report.pdf', sizeBytes: PDF_CONTENT.length },
  ]);
  expect(await screen.findByRole('button', { name: '👍 1' })).toBeOnTheScreen();
});

test('device 2 is pushed the message, opens its PDF and reacts', async () => {
  const { admin, member, channel } = await createTeam();
  const phone = await launchApp(member);
  await openChannel();
  await screen.findByRole('heading', { name: 'No messages yet' });

  await postFile(admin, channel, 'The report', 'report.pdf', PDF_CONTENT);
  await pressControl('report.pdf');
  await chooseMessageAction('The report', 'React with 👍');

  expect(phone.network.requests.filter((request) => request.includes('/api/events'))).toEqual([]);
  expect(await screen.findByRole('button', { name: '👍 1' })).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await fetchMessages(admin, channel))[0].reactions).toEqual([
      { emoji: '👍', userIds: [member.id] },
    ]),
  );
  await waitFor(() =>
    expect(phone.fileSystem.readFile(phone.sharedFiles[0]).equals(PDF_CONTENT)).toBe(true),
  );
});
