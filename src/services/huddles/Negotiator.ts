export type Signal =
  | { description: RTCSessionDescriptionInit; offerNumber: number }
  | { candidate: RTCIceCandidateInit };

interface NegotiatorOptions {
  connection: RTCPeerConnection;
  /** When two offers cross, the polite peer gives up its own. */
  isPolite: boolean;
  sendSignal: (signal: Signal) => void;
  /** Runs between a remote offer and its answer, so that the answer includes new tracks. */
  onOffer: () => void;
  onError: (error: unknown) => void;
}

/** Perfect negotiation, over a signalling channel that can lose and repeat signals. */
export class Negotiator {
  // Running one step at a time leaves `signalingState` as the only state to check for a collision.
  private lastStep: Promise<void> = Promise.resolve();
  private readonly earlyCandidates: RTCIceCandidateInit[] = [];
  private offerNumber = 0;

  constructor(private readonly options: NegotiatorOptions) {
    const { connection, sendSignal } = options;
    connection.addEventListener('negotiationneeded', () =>
      this.enqueueStep(() => this.makeOffer()),
    );
    connection.addEventListener(
      'icecandidate',
      ({ candidate }) => candidate && sendSignal({ candidate: candidate.toJSON() }),
    );
  }

  get isAwaitingAnswer(): boolean {
    return this.options.connection.signalingState === 'have-local-offer';
  }

  receiveSignal(signal: Signal): void {
    this.enqueueStep(() =>
      'candidate' in signal
        ? this.addCandidate(signal.candidate)
        : this.applyDescription(signal.description, signal.offerNumber),
    );
  }

  repeatOffer(): void {
    this.sendDescription(this.offerNumber);
  }

  private enqueueStep(step: () => Promise<void>): void {
    this.lastStep = this.lastStep.then(step).catch(this.options.onError);
  }

  private async makeOffer(): Promise<void> {
    // In any other state, the connection asks again once it is stable.
    if (this.options.connection.signalingState === 'stable') {
      this.offerNumber += 1;
      await this.options.connection.setLocalDescription();
      this.sendDescription(this.offerNumber);
    }
  }

  private async applyDescription(
    description: RTCSessionDescriptionInit,
    offerNumber: number,
  ): Promise<void> {
    const { connection, isPolite, onOffer } = this.options;
    const isOffer = description.type === 'offer';
    const isAcceptable = isOffer
      ? isPolite || !this.isAwaitingAnswer
      : this.isAwaitingAnswer && offerNumber === this.offerNumber;
    if (!isAcceptable) {
      return;
    }
    await connection.setRemoteDescription(description);
    if (isOffer) {
      onOffer();
      await connection.setLocalDescription();
      this.sendDescription(offerNumber);
    }
    for (const candidate of this.earlyCandidates.splice(0)) {
      await this.addCandidate(candidate);
    }
  }

  private async addCandidate(candidate: RTCIceCandidateInit): Promise<void> {
    if (this.options.connection.remoteDescription) {
      // The candidates of an ignored or lost offer are refused, which is harmless.
      await this.options.connection.addIceCandidate(candidate).catch(() => undefined);
    } else {
      this.earlyCandidates.push(candidate);
    }
  }

  private sendDescription(offerNumber: number): void {
    const description = this.options.connection.localDescription;
    if (description) {
      this.options.sendSignal({
        description: { type: description.type, sdp: description.sdp },
        offerNumber,
      });
    }
  }
}
