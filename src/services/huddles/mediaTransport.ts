import type { ComponentType } from 'react';

import type { HuddleParticipantResponse, IceServer } from '../../api/generated';

export type CameraFacing = 'user' | 'environment';
export type PeerStatus = 'connecting' | 'connected' | 'reconnecting' | 'failed';

export interface MediaPermissions {
  hasMicrophone: boolean;
  hasCamera: boolean;
}

export interface RoomParticipant extends HuddleParticipantResponse {
  displayName: string;
}

export interface Room {
  ownParticipantId: string;
  iceServers: readonly IceServer[];
  otherParticipants: readonly RoomParticipant[];
}

export interface MediaParticipant extends RoomParticipant {
  status: PeerStatus;
  isSpeaking: boolean;
  videoStream: MediaStream | null;
}

export interface MediaState {
  otherParticipants: MediaParticipant[];
  isSpeaking: boolean;
  cameraStream: MediaStream | null;
}

export interface MediaSessionOptions {
  hasMicrophone: boolean;
  /** A signal can be lost, so a transport must be able to repeat it. */
  sendSignal: (recipientId: string, signal: string) => void;
  onChange: (state: MediaState) => void;
  onError: (error: unknown) => void;
}

/** The audio and video of one call. */
export interface MediaSession {
  /** Connects to the participants who are new, and disconnects from those who are gone. */
  updateRoom(room: Room): void;
  receiveSignal(senderId: string, signal: string): void;
  setMuted(isMuted: boolean): void;
  /** Null turns the camera off and releases it. */
  setCamera(facing: CameraFacing | null): Promise<void>;
  setSpeakerOn(isSpeakerOn: boolean): void;
  /** Releases the microphone and the camera. */
  close(): void;
}

export interface VideoViewProps {
  stream: MediaStream;
  isMirrored: boolean;
}

export interface MediaTransport {
  requestPermissions(): Promise<MediaPermissions>;
  openSession(options: MediaSessionOptions): Promise<MediaSession>;
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
}
