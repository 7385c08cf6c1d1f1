import { screen } from '@testing-library/react-native';

import { FakeMediaTransport } from '../../dev/fakeMediaTransport';
import { pressControl } from '../support/actions';
import { createTeam, joinHuddle, openChannel } from '../support/chat';
import { launchApp } from '../support/phone';

test('with the camera denied, starting a huddle joins it audio-only with a notice', async () => {
  const { admin, member } = await createTeam();
  const mediaTransport = new FakeMediaTransport({ hasMicrophone: true, hasCamera: false });
  await launchApp(admin, { mediaTransport });
  await openChannel();

  await pressControl('Start huddle');

  expect(await screen.findByText('You joined with audio only')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Camera off' })).toBeDisabled();
  expect(mediaTransport.devices).toEqual({ isMicrophoneOpen: true, isCameraOpen: false });
  expect((await member.callApi('GET', '/huddles')).items).toMatchObject([
    { participants: [{ userId: admin.id, isMuted: false, isCameraOn: false }] },
  ]);
});

test('another member sees a "Join huddle" banner', async () => {
  const { admin, member, channel } = await createTeam();
  await launchApp(member);
  await openChannel();

  await joinHuddle(admin, channel);

  expect(await screen.findByRole('button', { name: 'Join huddle' })).toBeOnTheScreen();
});
