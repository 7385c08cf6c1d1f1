import { screen, waitFor } from '@testing-library/react-native';

import { FakeMediaTransport } from '../../../dev/fakeMediaTransport';
import { pressControl } from '../../support/actions';
import { createChannel, createTeam, joinHuddle, openChannel } from '../../support/chat';
import { launchApp } from '../../support/phone';
import { openSocket } from '../../support/sockets';

const RELEASED_DEVICES = { isMicrophoneOpen: false, isCameraOpen: false };

/** The member joins the admin's huddle. */
async function launchInHuddle(permissions = { hasMicrophone: true, hasCamera: true }) {
  const team = await createTeam();
  const mediaTransport = new FakeMediaTransport(permissions, []);
  const phone = await launchApp(team.member, { mediaTransport });
  await openChannel();
  const { participantId } = await joinHuddle(team.admin, team.channel);
  // Without a socket, the admin's presence would time out during a slow test.
  (await openSocket(team.admin)).send(JSON.stringify({ type: 'huddle.presence', participantId }));
  await pressControl('Join huddle');
  await screen.findByRole('img', { name: /^Ada Admin/ });
  return { ...team, phone, mediaTransport };
}

async function waitForParticipants(user, expectedParticipants) {
  await waitFor(async () =>
    expect((await user.callApi('GET', '/huddles')).items[0].participants).toMatchObject(
      expectedParticipants,
    ),
  );
}

test('with the microphone denied, the user listens only and is told why', async () => {
  const { mediaTransport } = await launchInHuddle({ hasMicrophone: false, hasCamera: true });

  expect(screen.getByText('Microphone access is turned off.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mic off' })).toBeDisabled();
  expect(mediaTransport.devices).toEqual(RELEASED_DEVICES);
});

test('a microphone allowed in the phone’s settings works after rejoining', async () => {
  const { mediaTransport } = await launchInHuddle({ hasMicrophone: false, hasCamera: true });
  await pressControl('Settings');
  mediaTransport.requestPermissions = async () => ({ hasMicrophone: true, hasCamera: true });

  await pressControl('Rejoin');

  await screen.findByRole('button', { name: 'Mic on', disabled: false });
  expect(mediaTransport.devices.isMicrophoneOpen).toBe(true);
});

test('starting a second huddle asks before leaving the first', async () => {
  const { admin } = await launchInHuddle();
  await createChannel(admin, 'design');
  await pressControl('Minimise');
  await pressControl('Back');
  await openChannel('design');

  await pressControl('Start huddle');
  await pressControl('Switch');

  expect(await screen.findByRole('heading', { name: /design/ })).toBeOnTheScreen();
});

test('muting from the minimised bar reaches the others', async () => {
  const { admin } = await launchInHuddle();

  await pressControl('Minimise');
  await pressControl('Mute');

  await waitForParticipants(admin, [{ isMuted: false }, { isMuted: true }]);
});

test('leaving releases microphone and camera', async () => {
  const { admin, mediaTransport } = await launchInHuddle();
  await pressControl('Camera off');
  await screen.findByRole('button', { name: 'Switch camera' });

  await pressControl('Leave');

  expect(mediaTransport.devices).toEqual(RELEASED_DEVICES);
  await waitForParticipants(admin, [{ userId: admin.id }]);
});

test('leaving while the join is in flight leaves nobody behind', async () => {
  const { admin, member } = await createTeam();
  const mediaTransport = new FakeMediaTransport();
  const phone = await launchApp(member, { mediaTransport });
  await openChannel();
  const releaseResponse = phone.network.holdNextResponse(/huddle\/participants/);
  await pressControl('Start huddle');
  await waitForParticipants(admin, [{ userId: member.id }]);

  await pressControl('Leave');
  releaseResponse();

  expect(mediaTransport.devices).toEqual(RELEASED_DEVICES);
  expect(await screen.findByText('Huddle ended after 1 min')).toBeOnTheScreen();
});

test('a participant who rejoins after a crash has one tile', async () => {
  const { admin, channel } = await launchInHuddle();

  await admin.callApi('POST', `/channels/${channel.id}/huddle/participants`, { isMuted: true });

  await screen.findByRole('img', { name: 'Ada Admin, muted' });
  expect(screen.getAllByRole('img')).toHaveLength(2);
});

test('the call shows that it is reconnecting until the connection returns', async () => {
  const { phone } = await launchInHuddle();

  phone.setAirplaneMode(true);
  await screen.findByText('Reconnecting…');
  phone.setAirplaneMode(false);

  expect(await screen.findByText(/2 people/)).toBeOnTheScreen();
});

test('joining on another device ends the call on this one', async () => {
  const { member, channel, mediaTransport } = await launchInHuddle();

  await joinHuddle(member, channel);

  await screen.findByRole('button', { name: 'Rejoin' });
  expect(mediaTransport.devices).toEqual(RELEASED_DEVICES);
});

test('removal from the workspace ends the call with a notice', async () => {
  const { admin, member, mediaTransport } = await launchInHuddle();
  await pressControl('Camera off');
  await screen.findByRole('button', { name: 'Camera on' });

  await admin.callApi('DELETE', `/members/${member.id}`);

  await waitFor(() => expect(mediaTransport.devices).toEqual(RELEASED_DEVICES));
  expect(await screen.findByText('You no longer have access to Ops.')).toBeOnTheScreen();
});
