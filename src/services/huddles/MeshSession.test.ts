import { openMeshSession } from './MeshSession';

const SPEECH_LEVEL = 0.3;
const NOISE_LEVEL = 0.01;

/** Opens a call with Priya and Jonas, whose connections report the returned `levels`. */
async function openCall() {
  const levels = { own: 0, priya: 0, jonas: 0 };
  const peerIds = ['priya', 'jonas'];
  const otherParticipants = peerIds.map((id) => ({ id }));
  const onChange = jest.fn();

  function createPeerConnection() {
    const peerId = peerIds.shift();
    return {
      addEventListener: jest.fn(),
      addTransceiver: jest.fn(),
      getStats: async () => [
        { type: 'media-source', kind: 'audio', audioLevel: levels.own },
        { type: 'inbound-rtp', kind: 'audio', audioLevel: levels[peerId] },
        { type: 'inbound-rtp', kind: 'video' },
      ],
    };
  }

  async function detectSpeakers() {
    await jest.advanceTimersByTimeAsync(1000);
    const state = onChange.mock.lastCall[0];
    return [{ id: 'own', isSpeaking: state.isSpeaking }, ...state.otherParticipants]
      .filter(({ isSpeaking }) => isSpeaking)
      .map(({ id }) => id);
  }

  const session = await openMeshSession(
    { createPeerConnection, startAudioSession: jest.fn() },
    { onChange },
  );
  session.updateRoom({ ownParticipantId: 'own', iceServers: [], otherParticipants });
  return { levels, detectSpeakers };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('speech marks a participant as speaking, and background noise does not', async () => {
  const { levels, detectSpeakers } = await openCall();

  Object.assign(levels, { priya: SPEECH_LEVEL, jonas: NOISE_LEVEL });

  expect(await detectSpeakers()).toEqual(['priya']);
});

test('speech at the own microphone marks only the user', async () => {
  const { levels, detectSpeakers } = await openCall();

  levels.own = SPEECH_LEVEL;

  expect(await detectSpeakers()).toEqual(['own']);
});

test('a participant who stops talking is no longer marked', async () => {
  const { levels, detectSpeakers } = await openCall();
  levels.priya = SPEECH_LEVEL;
  await detectSpeakers();

  levels.priya = 0;

  expect(await detectSpeakers()).toEqual([]);
});
