import { AppState } from 'react-native';

import { type EventBatch, listEvents } from '../../api/generated';
import { POLL_INTERVAL_MS } from '../../config/limits';
import { setServerReachable, useConnectionStore } from '../../stores/connectionStore';
import { getBackoffDelayMs } from '../../utils/backoff';
import { handleAccessLoss } from '../accessLoss';
import type { ClientFrame, ServerFrame } from './frames';
import { openSocket, type SocketTransport } from './socketTransport';

const ERROR_CODES_BY_CLOSE_CODE: Record<number, string> = {
  4401: 'session_expired',
  4404: 'workspace_not_found',
};

type FrameListener = (frame: ServerFrame) => void;

/** Delivers each event of a workspace once and in order, by socket or else by polling. */
export class EventStream {
  private readonly listeners = new Set<FrameListener>();
  private readonly socketListeners = new Set<() => void>();
  private readonly abortController = new AbortController();
  private cursor?: number;
  private socket?: SocketTransport;
  private isSocketReady = false;
  private failureCount = 0;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private pollTimer?: ReturnType<typeof setInterval>;

  constructor(
    private readonly serverUrl: string,
    private readonly credentials: { token: string; workspaceId: string },
  ) {}

  /** Returns a function that stops the stream for good. */
  start(): () => void {
    const unsubscribe = useConnectionStore.subscribe((state, previousState) => {
      if (state.isDeviceConnected !== previousState.isDeviceConnected) {
        this.reconnect();
      }
    });
    // Timers pause in the background, so a reconnection may be overdue.
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active' && !this.sendFrame({ type: 'ping' })) {
        this.reconnect();
      }
    });
    this.connectSocket();
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      this.abortController.abort();
      this.disconnectSocket();
      this.stopPolling();
    };
  }

  /** Connects again now, without waiting for the backoff. */
  reconnect(): void {
    this.failureCount = 0;
    this.connectSocket();
  }

  /** Returns a function that removes `listener`. */
  addFrameListener(listener: FrameListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Calls `listener` when the socket opens or drops. Returns a function that removes it. */
  addSocketListener(listener: () => void): () => void {
    this.socketListeners.add(listener);
    return () => this.socketListeners.delete(listener);
  }

  /** Returns false, and drops `frame`, while the socket is down. */
  sendFrame(frame: ClientFrame): boolean {
    if (this.isSocketReady) {
      this.socket?.sendFrame(frame);
    }
    return this.isSocketReady;
  }

  private connectSocket(): void {
    this.disconnectSocket();
    if (!useConnectionStore.getState().isDeviceConnected) {
      return;
    }
    this.socket = openSocket({
      serverUrl: this.serverUrl,
      getAuthenticateFrame: () => ({ ...this.credentials, afterSequence: this.cursor }),
      onFrame: (frame) => this.handleFrame(frame),
      onClose: (closeCode) => this.handleClose(closeCode),
    });
  }

  private disconnectSocket(): void {
    clearTimeout(this.reconnectTimer);
    this.socket?.close();
    this.socket = undefined;
    this.setSocketReady(false);
  }

  private setSocketReady(isSocketReady: boolean): void {
    if (this.isSocketReady !== isSocketReady) {
      this.isSocketReady = isSocketReady;
      this.socketListeners.forEach((listener) => listener());
    }
  }

  private handleFrame(frame: ServerFrame): void {
    this.setSocketReady(true);
    this.failureCount = 0;
    this.stopPolling();
    setServerReachable(true);
    if (frame.type === 'events') {
      this.handleBatch(frame);
    } else {
      this.emitFrame(frame);
    }
  }

  private handleClose(closeCode = 0): void {
    this.disconnectSocket();
    const errorCode = ERROR_CODES_BY_CLOSE_CODE[closeCode];
    if (errorCode) {
      handleAccessLoss(errorCode, this.credentials);
      return;
    }
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(
      () => this.connectSocket(),
      getBackoffDelayMs(this.failureCount),
    );
    this.startPolling();
  }

  private startPolling(): void {
    if (this.pollTimer === undefined) {
      this.pollTimer = setInterval(() => this.pollEvents(), POLL_INTERVAL_MS);
      void this.pollEvents();
    }
  }

  private stopPolling(): void {
    clearInterval(this.pollTimer);
    this.pollTimer = undefined;
  }

  private async pollEvents(): Promise<void> {
    const afterSequence = this.cursor;
    const options = {
      workspaceId: this.credentials.workspaceId,
      signal: this.abortController.signal,
    };
    // The API client has acted on a failure already, and the next poll tries again.
    const batch = await listEvents({ afterSequence }, options).catch(() => null);
    // A cursor that moved meanwhile means that the socket delivered these events.
    if (batch && afterSequence === this.cursor) {
      this.handleBatch(batch);
      if (batch.hasMore) {
        await this.pollEvents();
      }
    }
  }

  private handleBatch(batch: EventBatch): void {
    const previousCursor = batch.isReset ? 0 : (this.cursor ?? 0);
    this.cursor = Math.max(previousCursor, batch.lastSequence);
    this.emitFrame({
      ...batch,
      items: batch.items.filter(({ sequence }) => sequence > previousCursor),
    });
  }

  private emitFrame(frame: ServerFrame): void {
    this.listeners.forEach((listener) => listener(frame));
  }
}
