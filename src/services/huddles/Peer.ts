import type { PeerStatus } from './mediaTransport';
import { Negotiator, type Signal } from './Negotiator';

const RECOVERY_INTERVAL_MS = 5000;
// In recovery intervals without a connection.
const RESTART_INTERVAL_COUNT = 3;
const FAILURE_INTERVAL_COUNT = 6;

export interface LocalMedia {
  microphone: MediaStream | null;
  camera: MediaStream | null;
}

interface PeerOptions {
  connection: RTCPeerConnection;
  isPolite: boolean;
  localMedia: LocalMedia;
  sendSignal: (signal: Signal) => void;
  onChange: () => void;
  onError: (error: unknown) => void;
}

/** The connection to one other participant. */
export class Peer {
  videoStream: MediaStream | null = null;
  private readonly connection: RTCPeerConnection;
  private readonly negotiator: Negotiator;
  private readonly recoveryTimer = setInterval(
    () => this.recoverConnection(),
    RECOVERY_INTERVAL_MS,
  );
  private videoSender?: RTCRtpSender;
  private isSending = false;
  private hasConnected = false;
  private isClosed = false;
  private disconnectedIntervalCount = 0;

  constructor(private readonly options: PeerOptions) {
    const { connection, isPolite, sendSignal, onChange } = options;
    this.connection = connection;
    this.negotiator = new Negotiator({
      connection,
      isPolite,
      sendSignal,
      onOffer: () => this.startSending(),
      onError: (error) => this.reportError(error),
    });
    connection.addEventListener('connectionstatechange', () => this.handleStateChange());
    connection.addEventListener('track', ({ track, streams }) => {
      if (track.kind === 'video') {
        this.videoStream = streams[0] ?? null;
        onChange();
      }
    });
    // The polite peer waits for the first offer, so that no call starts with a collision.
    if (!isPolite) {
      this.startSending();
    }
  }

  get status(): PeerStatus {
    if (this.connection.connectionState === 'connected') {
      return 'connected';
    }
    if (this.disconnectedIntervalCount >= FAILURE_INTERVAL_COUNT) {
      return 'failed';
    }
    return this.hasConnected ? 'reconnecting' : 'connecting';
  }

  receiveSignal(signal: Signal): void {
    this.negotiator.receiveSignal(signal);
  }

  /** Sends the current `localMedia.camera`. Only the first one needs a negotiation. */
  updateCamera(): void {
    const { camera } = this.options.localMedia;
    const track = camera?.getVideoTracks()[0] ?? null;
    if (this.videoSender) {
      this.videoSender.replaceTrack(track).catch((error) => this.reportError(error));
    } else if (camera && track && this.isSending) {
      this.videoSender = this.connection.addTrack(track, camera);
    }
  }

  /** Returns the level, from 0 to 1, of the audio that is sent and of the audio received. */
  async readAudioLevels(): Promise<{ sent: number; received: number }> {
    const levels = { sent: 0, received: 0 };
    const reports = await this.connection.getStats().catch((error) => this.reportError(error));
    reports?.forEach(({ type, kind, audioLevel = 0 }) => {
      if (kind === 'audio' && type === 'media-source') {
        levels.sent = audioLevel;
      } else if (kind === 'audio' && type === 'inbound-rtp') {
        levels.received = audioLevel;
      }
    });
    return levels;
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.recoveryTimer);
    this.connection.close();
  }

  private startSending(): void {
    if (this.isSending) {
      return;
    }
    this.isSending = true;
    const { microphone } = this.options.localMedia;
    if (microphone) {
      microphone.getAudioTracks().forEach((track) => this.connection.addTrack(track, microphone));
    } else if (!this.options.isPolite) {
      this.connection.addTransceiver('audio', { direction: 'recvonly' });
    }
    this.updateCamera();
  }

  private handleStateChange(): void {
    if (this.connection.connectionState === 'connected') {
      this.hasConnected = true;
      this.disconnectedIntervalCount = 0;
    }
    this.options.onChange();
  }

  private recoverConnection(): void {
    const { connectionState } = this.connection;
    if (connectionState !== 'connected') {
      this.disconnectedIntervalCount += 1;
      this.options.onChange();
    }
    const isBroken = connectionState === 'disconnected' || connectionState === 'failed';
    const isStalled =
      connectionState !== 'connected' &&
      this.disconnectedIntervalCount % RESTART_INTERVAL_COUNT === 0;
    if (this.negotiator.isAwaitingAnswer) {
      this.negotiator.repeatOffer();
    } else if (this.isSending && (isBroken || isStalled)) {
      this.connection.restartIce();
    }
  }

  /** Closing rejects the operations that are in progress, which is no fault. */
  private reportError(error: unknown): undefined {
    if (!this.isClosed) {
      this.options.onError(error);
    }
  }
}
