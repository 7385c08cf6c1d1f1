import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { colors } from '../src/config/theme';
import type {
  MediaPermissions,
  MediaSession,
  MediaSessionOptions,
  MediaTransport,
  RoomParticipant,
} from '../src/services/huddles/mediaTransport';

const FIXED_PARTICIPANTS: RoomParticipant[] = [
  { id: 'fake-1', userId: 'fake-1', displayName: 'Alex Sample', isMuted: false, isCameraOn: false },
  { id: 'fake-2', userId: 'fake-2', displayName: 'Robin Sample', isMuted: true, isCameraOn: false },
];
const FAKE_STREAM = {} as MediaStream;

/** Carries no media. It shows the room's participants as connected, and adds fixed ones. */
export class FakeMediaTransport implements MediaTransport {
  readonly VideoView = FakeVideoView;
  readonly devices = { isMicrophoneOpen: false, isCameraOpen: false };

  constructor(
    private readonly permissions: MediaPermissions = { hasMicrophone: true, hasCamera: true },
    private readonly fixedParticipants = FIXED_PARTICIPANTS,
  ) {}

  async requestPermissions(): Promise<MediaPermissions> {
    return this.permissions;
  }

  async openSession({ hasMicrophone, onChange }: MediaSessionOptions): Promise<MediaSession> {
    const { devices, fixedParticipants } = this;
    let participants = fixedParticipants;
    devices.isMicrophoneOpen = hasMicrophone;

    function emitState(): void {
      onChange({
        isSpeaking: false,
        cameraStream: devices.isCameraOpen ? FAKE_STREAM : null,
        otherParticipants: participants.map((participant, index) => ({
          ...participant,
          status: 'connected',
          isSpeaking: index === 0,
          videoStream: FAKE_STREAM,
        })),
      });
    }

    return {
      updateRoom({ otherParticipants }) {
        participants = [...otherParticipants, ...fixedParticipants];
        emitState();
      },
      async setCamera(facing) {
        devices.isCameraOpen = facing !== null;
        emitState();
      },
      close: () => Object.assign(devices, { isMicrophoneOpen: false, isCameraOpen: false }),
      receiveSignal: () => undefined,
      setMuted: () => undefined,
      setSpeakerOn: () => undefined,
    };
  }
}

function FakeVideoView(): ReactNode {
  return (
    <Svg
      viewBox="0 0 100 140"
      width="100%"
      height="100%"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={100} height={140} fill={colors.borderStrong} />
      <Circle cx={50} cy={64} r={20} fill={colors.chartMuted} />
      <Circle cx={50} cy={134} r={44} fill={colors.chartMuted} />
    </Svg>
  );
}
