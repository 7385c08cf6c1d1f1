import { create } from 'zustand';

import type {
  CameraFacing,
  MediaPermissions,
  MediaState,
} from '../services/huddles/mediaTransport';

export interface HuddleState {
  status: 'idle' | 'connecting' | 'joined' | 'full' | 'failed' | 'disconnected';
  channelId: string | null;
  /** Why the status is `full` or `failed`. */
  errorMessage: string;
  permissions: MediaPermissions;
  isMuted: boolean;
  cameraFacing: CameraFacing | null;
  isSpeakerOn: boolean;
  isSignallingConnected: boolean;
  media: MediaState;
}

export const IDLE_HUDDLE_STATE: HuddleState = {
  status: 'idle',
  channelId: null,
  errorMessage: '',
  permissions: { hasMicrophone: true, hasCamera: true },
  isMuted: false,
  cameraFacing: null,
  isSpeakerOn: true,
  isSignallingConnected: true,
  media: { otherParticipants: [], isSpeaking: false, cameraStream: null },
};

/** The user's own call. `HuddleController` writes all of it but `isScreenOpen`. */
export const useHuddleStore = create(() => ({ ...IDLE_HUDDLE_STATE, isScreenOpen: false }));

/** Returns the channel of the call that the user is in or joining. */
export function selectActiveChannelId({ status, channelId }: HuddleState): string | null {
  return status === 'connecting' || status === 'joined' ? channelId : null;
}

/** Returns a function to call when the screen closes. */
export function markHuddleScreenOpen(): () => void {
  useHuddleStore.setState({ isScreenOpen: true });
  return () => useHuddleStore.setState({ isScreenOpen: false });
}
