import type { QueryClient } from '@tanstack/react-query';

import { liveHuddlesQuery } from './queries';
import type { RequestOptions } from '../../api/client';
import { getErrorMessage, hasErrorCode } from '../../api/errors';
import {
  type HuddleJoinResponse,
  type HuddleResponse,
  joinHuddle,
  leaveHuddle,
  updateHuddleParticipant,
} from '../../api/generated';
import { showToast } from '../../services/feedback';
import type { CameraFacing, MediaSession } from '../../services/huddles/mediaTransport';
import type { Services } from '../../services/services';
import {
  type HuddleState,
  IDLE_HUDDLE_STATE,
  selectActiveChannelId,
  useHuddleStore,
} from '../../stores/huddleStore';
import { UserFacingError } from '../../utils/errors';
import type { EventStream } from '../events/EventStream';

interface Call {
  session?: MediaSession;
  admission?: HuddleJoinResponse;
}

/** Runs the user's call in one workspace: the room on the server, signalling and media. */
export class HuddleController {
  private call: Call | null = null;
  private isChangingCamera = false;
  // Requests run in order, so that a slow one cannot undo a later one.
  private lastRequest: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly services: Services,
    private readonly eventStream: EventStream,
    private readonly queryClient: QueryClient,
    private readonly workspaceId: string,
  ) {}

  /** Returns a function that stops the controller, and with it any call. */
  start(): () => void {
    const stopFunctions = [
      this.eventStream.addFrameListener((frame) => {
        if (frame.type === 'huddle.signal') {
          this.call?.session?.receiveSignal(frame.senderId, frame.signal);
        }
      }),
      this.eventStream.addSocketListener(() => this.announcePresence()),
    ];
    return () => {
      stopFunctions.forEach((stopFunction) => stopFunction());
      this.leave();
    };
  }

  /** Starts or joins the channel's huddle, leaving any other first. */
  async join(channelId: string): Promise<void> {
    if (selectActiveChannelId(useHuddleStore.getState()) === channelId) {
      return;
    }
    this.endCall({ status: 'connecting', channelId });
    const call: Call = {};
    this.call = call;
    try {
      await this.connectCall(call, channelId);
    } catch (error) {
      if (!(error instanceof UserFacingError)) {
        this.services.crashReporter.reportError(error);
      }
      if (this.call === call) {
        this.endCall({
          status: hasErrorCode(error, 'huddle_full') ? 'full' : 'failed',
          channelId,
          errorMessage: getErrorMessage(error),
        });
        showNoticeIfMinimized(getErrorMessage(error));
      }
    }
    // The user left while a step was in progress, so release what that step acquired.
    if (this.call !== call) {
      this.releaseCall(call);
    }
  }

  /** Joins the same channel again, with the permissions as they are now. */
  async rejoin(): Promise<void> {
    const { channelId } = useHuddleStore.getState();
    if (channelId) {
      this.leave();
      await this.join(channelId);
    }
  }

  leave(): void {
    this.endCall({});
  }

  /** Follows the server's participant list, and ends the call if the user is not on it. */
  updateRoom(huddles: readonly HuddleResponse[], getName: (userId: string) => string): void {
    if (!this.call?.admission || useHuddleStore.getState().status !== 'joined') {
      return;
    }
    const { participantId, iceServers, huddle } = this.call.admission;
    const participants = huddles.find(({ id }) => id === huddle.id)?.participants ?? [];
    if (!participants.some(({ id }) => id === participantId)) {
      this.endCall({ status: 'disconnected', channelId: huddle.channelId });
      showNoticeIfMinimized('You’re no longer in the huddle.');
      return;
    }
    const otherParticipants = participants
      .filter(({ id }) => id !== participantId)
      .map((participant) => ({ ...participant, displayName: getName(participant.userId) }));
    this.call.session?.updateRoom({
      ownParticipantId: participantId,
      iceServers,
      otherParticipants,
    });
  }

  setMuted(isMuted: boolean): void {
    this.call?.session?.setMuted(isMuted);
    useHuddleStore.setState({ isMuted });
    this.publishDeviceState();
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.call?.session?.setSpeakerOn(isSpeakerOn);
    useHuddleStore.setState({ isSpeakerOn });
  }

  async setCamera(facing: CameraFacing | null): Promise<void> {
    const { call } = this;
    if (!call?.session || this.isChangingCamera) {
      return;
    }
    let cameraFacing = facing;
    this.isChangingCamera = true;
    try {
      await call.session.setCamera(facing);
    } catch {
      cameraFacing = null;
      showToast('error', 'The camera isn’t available. Another app may be using it.');
    }
    this.isChangingCamera = false;
    if (this.call === call) {
      useHuddleStore.setState({ cameraFacing });
      this.publishDeviceState();
    }
  }

  private async connectCall(call: Call, channelId: string): Promise<void> {
    const { mediaTransport, crashReporter } = this.services;
    const permissions = await mediaTransport.requestPermissions();
    const isMuted = !permissions.hasMicrophone;
    if (this.call !== call) {
      return;
    }
    call.session = await mediaTransport.openSession({
      hasMicrophone: permissions.hasMicrophone,
      sendSignal: (recipientId, signal) =>
        call.admission &&
        this.eventStream.sendFrame({
          type: 'huddle.signal',
          senderId: call.admission.participantId,
          recipientId,
          signal,
        }),
      onChange: (media) => useHuddleStore.setState({ media }),
      onError: crashReporter.reportError,
    });
    if (this.call !== call) {
      return;
    }
    call.admission = await this.enqueueRequest((options) =>
      joinHuddle(channelId, { isMuted }, options),
    );
    if (this.call === call) {
      this.storeHuddle(call.admission.huddle);
      useHuddleStore.setState({ status: 'joined', permissions, isMuted });
      this.announcePresence();
    }
  }

  /** A list fetched before the join lacks the user, and would end the call. */
  private storeHuddle(huddle: HuddleResponse): void {
    const { queryKey } = liveHuddlesQuery;
    void this.queryClient.cancelQueries({ queryKey });
    this.queryClient.setQueryData(queryKey, (huddles = []) => [
      ...huddles.filter(({ channelId }) => channelId !== huddle.channelId),
      huddle,
    ]);
    void this.queryClient.invalidateQueries({ queryKey });
  }

  /** Ties the participant to the current socket, and repeats what an outage may have lost. */
  private announcePresence(): void {
    if (this.call?.admission) {
      const isSignallingConnected = this.eventStream.sendFrame({
        type: 'huddle.presence',
        participantId: this.call.admission.participantId,
      });
      useHuddleStore.setState({ isSignallingConnected });
      this.publishDeviceState();
    }
  }

  private publishDeviceState(): void {
    const participantId = this.call?.admission?.participantId;
    const { isMuted, cameraFacing, isSignallingConnected } = useHuddleStore.getState();
    if (participantId && isSignallingConnected) {
      // A failure leaves only the icons on other phones out of date, until the next change.
      this.enqueueRequest((options) =>
        updateHuddleParticipant(
          participantId,
          { isMuted, isCameraOn: cameraFacing !== null },
          options,
        ),
      ).catch(() => undefined);
    }
  }

  private endCall(nextState: Partial<HuddleState>): void {
    if (this.call) {
      this.releaseCall(this.call);
      this.call = null;
      this.eventStream.sendFrame({ type: 'huddle.presence', participantId: null });
    }
    useHuddleStore.setState({ ...IDLE_HUDDLE_STATE, ...nextState });
  }

  private releaseCall(call: Call): void {
    const { session, admission } = call;
    call.session = call.admission = undefined;
    session?.close();
    if (admission) {
      // If this fails, the participant times out on the server.
      this.enqueueRequest((options) => leaveHuddle(admission.participantId, options)).catch(
        () => undefined,
      );
    }
  }

  private enqueueRequest<Result>(
    sendRequest: (options: RequestOptions) => Promise<Result>,
  ): Promise<Result> {
    const result = this.lastRequest.then(() => sendRequest({ workspaceId: this.workspaceId }));
    this.lastRequest = result.catch(() => undefined);
    return result;
  }
}

function showNoticeIfMinimized(message: string): void {
  if (!useHuddleStore.getState().isScreenOpen) {
    showToast('info', message);
  }
}
