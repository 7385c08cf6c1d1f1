// Runs in Chromium: the app's socket and negotiation code on the browser's WebRTC stack.
import { openMeshSession } from '../../../src/services/huddles/MeshSession';
import { openSocket } from '../../../src/sync/events/socketTransport';

const NON_LOOPBACK_CANDIDATE_LINE = /^a=candidate:(?!(\S+ ){4}127\.0\.0\.1 ).*\r\n/gm;

class BrowserParticipant {
  readonly connections = [];
  readonly localTracks = [];
  readonly errors = [];
  /** The outgoing signals, while they are held back. */
  heldSignals = null;
  mediaState;
  session;
  private account;
  private admission;
  private socket;
  private lastRoomUpdate = Promise.resolve();

  async join({
    account,
    channelId,
    iceTransportPolicy = 'all',
    hasMicrophone = true,
    hasCamera = true,
    holdsSignals = false,
  }) {
    this.account = account;
    this.heldSignals = holdsSignals ? [] : null;
    this.session = await openMeshSession(this.createPlatform(iceTransportPolicy), {
      hasMicrophone,
      sendSignal: (recipientId, signal) => this.sendSignal({ recipientId, ...JSON.parse(signal) }),
      onChange: (mediaState) => (this.mediaState = mediaState),
      onError: (error) => this.errors.push(String(error)),
    });
    await this.session.setCamera(hasCamera ? 'user' : null);
    await this.connectSocket();
    this.admission = await this.callApi('POST', `/channels/${channelId}/huddle/participants`, {});
    this.socket.sendFrame({ type: 'huddle.presence', participantId: this.admission.participantId });
    this.updateRoom();
  }

  /** Sends `signals` in place of the held ones, and stops holding. */
  releaseSignals(signals = this.heldSignals) {
    this.heldSignals = null;
    signals.forEach((signal) => this.sendSignal(signal));
  }

  /** Returns, for each connection, the bytes received and the type of the local candidate. */
  readStatistics() {
    return Promise.all(
      this.connections.map(async (connection) => {
        const reportsById = await connection.getStats();
        const reports = [...reportsById.values()];
        const countBytes = (kind) =>
          reports
            .filter((report) => report.type === 'inbound-rtp' && report.kind === kind)
            .reduce((sum, report) => sum + report.bytesReceived, 0);
        const pair = reportsById.get(
          reports.find(({ type }) => type === 'transport')?.selectedCandidatePairId,
        );
        return {
          audio: countBytes('audio'),
          video: countBytes('video'),
          candidateType: reportsById.get(pair?.localCandidateId)?.candidateType,
        };
      }),
    );
  }

  private createPlatform(iceTransportPolicy) {
    return {
      createPeerConnection: (configuration) => {
        const iceServers = iceTransportPolicy === 'relay' ? configuration.iceServers : [];
        this.connections.push(
          new RTCPeerConnection({ ...configuration, iceServers, iceTransportPolicy }),
        );
        return this.connections.at(-1);
      },
      getUserMedia: async (constraints) => {
        const stream = await navigator.mediaDevices.getUserMedia(constraints);
        this.localTracks.push(...stream.getTracks());
        return stream;
      },
      releaseStream: (stream) => stream.getTracks().forEach((track) => track.stop()),
      startAudioSession: async () => () => undefined,
    };
  }

  private connectSocket() {
    return new Promise((resolve, reject) => {
      this.socket = openSocket({
        serverUrl: location.origin,
        getAuthenticateFrame: () => this.account,
        onClose: reject,
        onFrame: (frame) => {
          resolve();
          if (frame.type === 'huddle.signal') {
            this.session.receiveSignal(frame.senderId, frame.signal);
          } else if (frame.type === 'events' && this.admission) {
            this.updateRoom();
          }
        },
      });
    });
  }

  private updateRoom() {
    this.lastRoomUpdate = this.lastRoomUpdate.then(async () => {
      const { participantId, iceServers, huddle } = this.admission;
      const { items } = await this.callApi('GET', '/huddles');
      this.session.updateRoom({
        ownParticipantId: participantId,
        iceServers,
        otherParticipants: items
          .find(({ id }) => id === huddle.id)
          .participants.filter(({ id }) => id !== participantId),
      });
    });
  }

  /** Passes on loopback candidates only, so that no packet is addressed to another interface. */
  private sendSignal({ recipientId, ...signal }) {
    if (signal.candidate && signal.candidate.candidate.split(' ')[4] !== '127.0.0.1') {
      return;
    }
    if (signal.description) {
      signal.description.sdp = signal.description.sdp.replace(NON_LOOPBACK_CANDIDATE_LINE, '');
    }
    if (this.heldSignals) {
      this.heldSignals.push({ recipientId, ...signal });
    } else {
      this.socket.sendFrame({
        type: 'huddle.signal',
        senderId: this.admission.participantId,
        recipientId,
        signal: JSON.stringify(signal),
      });
    }
  }

  private async callApi(method, path, body?) {
    const headers = {
      Authorization: `Bearer ${this.account.token}`,
      'X-Workspace-Id': this.account.workspaceId,
      'Content-Type': 'application/json',
    };
    return (await fetch(`/api${path}`, { method, headers, body: JSON.stringify(body) })).json();
  }
}

globalThis.participant = new BrowserParticipant();
