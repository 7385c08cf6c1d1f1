import type { CameraFacing, MediaSession, MediaSessionOptions, Room } from './mediaTransport';
import { type LocalMedia, Peer } from './Peer';

const AUDIO_LEVEL_INTERVAL_MS = 500;
const SPEAKING_AUDIO_LEVEL = 0.02;
// In a mesh the phone encodes and uploads its video once for each other participant.
const CAMERA_CONSTRAINTS = { width: 640, height: 480, frameRate: 20 };

/** What a WebRTC stack provides: react-native-webrtc on a phone, or a browser's own in tests. */
export interface WebRtcPlatform {
  createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection;
  getUserMedia(constraints: MediaStreamConstraints): Promise<MediaStream>;
  releaseStream(stream: MediaStream): void;
  /** Keeps the call running on a locked phone. Resolves with a function that ends that. */
  startAudioSession(hasMicrophone: boolean): Promise<() => void>;
  setSpeakerOn(isSpeakerOn: boolean): void;
}

export async function openMeshSession(
  platform: WebRtcPlatform,
  options: MediaSessionOptions,
): Promise<MediaSession> {
  const stopAudioSession = await platform.startAudioSession(options.hasMicrophone);
  try {
    const microphone = options.hasMicrophone ? await platform.getUserMedia({ audio: true }) : null;
    return new MeshSession(platform, options, { microphone, camera: null }, stopAudioSession);
  } catch (error) {
    stopAudioSession();
    throw error;
  }
}

/** A call with one peer connection to each other participant. */
class MeshSession implements MediaSession {
  private readonly peers = new Map<string, Peer>();
  // A newcomer's offer can arrive before the participant list that names them.
  private readonly earlySignals = new Map<string, string[]>();
  private readonly audioLevelTimer = setInterval(
    () => this.detectSpeakers(),
    AUDIO_LEVEL_INTERVAL_MS,
  );
  private room?: Room;
  private speakerIds: string[] = [];
  private isClosed = false;

  constructor(
    private readonly platform: WebRtcPlatform,
    private readonly options: MediaSessionOptions,
    private readonly localMedia: LocalMedia,
    private readonly stopAudioSession: () => void,
  ) {}

  updateRoom(room: Room): void {
    this.room = room;
    for (const [participantId, peer] of this.peers) {
      if (!room.otherParticipants.some(({ id }) => id === participantId)) {
        peer.close();
        this.peers.delete(participantId);
      }
    }
    room.otherParticipants
      .filter(({ id }) => !this.peers.has(id))
      .forEach(({ id }) => this.connectPeer(id, room));
    this.emitState();
  }

  receiveSignal(senderId: string, signal: string): void {
    const peer = this.peers.get(senderId);
    if (!peer) {
      this.earlySignals.set(senderId, [...(this.earlySignals.get(senderId) ?? []), signal]);
      return;
    }
    try {
      peer.receiveSignal(JSON.parse(signal));
    } catch (error) {
      this.options.onError(error);
    }
  }

  setMuted(isMuted: boolean): void {
    for (const track of this.localMedia.microphone?.getAudioTracks() ?? []) {
      track.enabled = !isMuted;
    }
  }

  async setCamera(facing: CameraFacing | null): Promise<void> {
    // Released first, because a phone cannot open both of its cameras.
    this.replaceCamera(null);
    if (facing) {
      this.replaceCamera(
        await this.platform.getUserMedia({ video: { ...CAMERA_CONSTRAINTS, facingMode: facing } }),
      );
    }
    if (this.isClosed) {
      this.replaceCamera(null);
    }
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.platform.setSpeakerOn(isSpeakerOn);
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.audioLevelTimer);
    this.peers.forEach((peer) => peer.close());
    this.peers.clear();
    this.replaceCamera(null);
    if (this.localMedia.microphone) {
      this.platform.releaseStream(this.localMedia.microphone);
    }
    this.stopAudioSession();
  }

  private connectPeer(participantId: string, { ownParticipantId, iceServers }: Room): void {
    const connection = this.platform.createPeerConnection({
      bundlePolicy: 'max-bundle',
      iceServers: iceServers.map(({ urls, username, credential }) =>
        username && credential ? { urls, username, credential } : { urls },
      ),
    });
    const peer = new Peer({
      connection,
      isPolite: ownParticipantId < participantId,
      localMedia: this.localMedia,
      sendSignal: (signal) => this.options.sendSignal(participantId, JSON.stringify(signal)),
      onChange: () => this.emitState(),
      onError: this.options.onError,
    });
    this.peers.set(participantId, peer);
    this.earlySignals
      .get(participantId)
      ?.forEach((signal) => this.receiveSignal(participantId, signal));
    this.earlySignals.delete(participantId);
  }

  private replaceCamera(camera: MediaStream | null): void {
    const previousCamera = this.localMedia.camera;
    this.localMedia.camera = camera;
    this.peers.forEach((peer) => peer.updateCamera());
    this.emitState();
    if (previousCamera) {
      this.platform.releaseStream(previousCamera);
    }
  }

  private async detectSpeakers(): Promise<void> {
    const levels = await Promise.all(
      [...this.peers].map(async ([id, peer]) => ({ id, ...(await peer.readAudioLevels()) })),
    );
    const speakerIds = levels
      .filter(({ received }) => received > SPEAKING_AUDIO_LEVEL)
      .map(({ id }) => id);
    if (this.room && levels.some(({ sent }) => sent > SPEAKING_AUDIO_LEVEL)) {
      speakerIds.push(this.room.ownParticipantId);
    }
    if (speakerIds.join() !== this.speakerIds.join()) {
      this.speakerIds = speakerIds;
      this.emitState();
    }
  }

  private emitState(): void {
    if (this.isClosed || !this.room) {
      return;
    }
    this.options.onChange({
      cameraStream: this.localMedia.camera,
      isSpeaking: this.speakerIds.includes(this.room.ownParticipantId),
      otherParticipants: this.room.otherParticipants.map((participant) => {
        const peer = this.peers.get(participant.id);
        return {
          ...participant,
          status: peer?.status ?? 'connecting',
          videoStream: peer?.videoStream ?? null,
          isSpeaking: this.speakerIds.includes(participant.id),
        };
      }),
    });
  }
}
