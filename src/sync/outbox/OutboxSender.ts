import { AppState } from 'react-native';

import { ApiError, getErrorMessage } from '../../api/errors';
import type { Services } from '../../services/services';
import { addReconnectListener, useConnectionStore } from '../../stores/connectionStore';
import { updateEntry, useOutboxStore } from '../../stores/outboxStore';
import { useSessionStore } from '../../stores/sessionStore';
import type { OutboxEntry } from '../../types/outbox';
import { getBackoffDelayMs } from '../../utils/backoff';
import { UserFacingError } from '../../utils/errors';
import { findOpenQueryClient } from '../WorkspaceSync';
import { discardEntry } from './discardEntry';
import { getHandler } from './handlers';

/** Sends the signed-in user's entries of every workspace: one at a time in each queue. */
export class OutboxSender {
  private readonly sendsByQueueId = new Map<
    string,
    { clientId: string; controller: AbortController }
  >();
  private readonly retryTimersByQueueId = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly failureCountsByQueueId = new Map<string, number>();
  private isStopped = false;

  constructor(private readonly services: Services) {}

  /** Returns a function that stops the sender for good. */
  start(): () => void {
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        this.skipRetryDelays();
      }
    });
    const stopFunctions = [
      useOutboxStore.subscribe(() => this.updateSends()),
      useSessionStore.subscribe(() => this.updateSends()),
      addReconnectListener(() => this.skipRetryDelays()),
      () => appStateSubscription.remove(),
    ];
    this.updateSends();
    return () => {
      this.isStopped = true;
      stopFunctions.forEach((stopFunction) => stopFunction());
      this.skipRetryDelays();
    };
  }

  private skipRetryDelays(): void {
    this.retryTimersByQueueId.forEach((timer) => clearTimeout(timer));
    this.retryTimersByQueueId.clear();
    this.updateSends();
  }

  /** Aborts the sends whose entry is gone, and starts the next entry of each idle queue. */
  private updateSends(): void {
    const userId = this.isStopped ? undefined : useSessionStore.getState().user?.id;
    const entries = useOutboxStore.getState().entries.filter((entry) => entry.userId === userId);
    for (const { clientId, controller } of this.sendsByQueueId.values()) {
      if (!entries.some((entry) => entry.clientId === clientId)) {
        controller.abort();
      }
    }
    if (!useConnectionStore.getState().isDeviceConnected) {
      return;
    }
    const blockedQueueIds = new Set(this.retryTimersByQueueId.keys());
    for (const entry of entries) {
      if (entry.failureMessage !== null) {
        if (getHandler(entry.kind).isPrerequisite) {
          blockedQueueIds.add(entry.queueId);
        }
      } else if (!blockedQueueIds.has(entry.queueId) && !this.sendsByQueueId.has(entry.queueId)) {
        this.sendEntry(entry).catch(this.services.crashReporter.reportError);
      }
    }
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const { clientId, queueId, workspaceId } = entry;
    const controller = new AbortController();
    this.sendsByQueueId.set(queueId, { clientId, controller });
    try {
      await getHandler(entry.kind).sendEntry(entry, {
        services: this.services,
        requestOptions: { workspaceId, signal: controller.signal },
        findQueryClient: () => findOpenQueryClient(workspaceId),
      });
      this.failureCountsByQueueId.delete(queueId);
      await discardEntry(entry, this.services);
    } catch (error) {
      // An expired session also aborts, which leaves the entry pending for the next sign-in.
      if (!controller.signal.aborted) {
        await this.handleFailure(entry, error);
      }
    } finally {
      this.sendsByQueueId.delete(queueId);
      this.updateSends();
    }
  }

  private async handleFailure(entry: OutboxEntry, error: unknown): Promise<void> {
    if (error instanceof ApiError && error.isTransient) {
      this.scheduleRetry(entry.queueId);
      return;
    }
    if (!(error instanceof UserFacingError)) {
      this.services.crashReporter.reportError(error);
    }
    await updateEntry(entry, { failureMessage: getErrorMessage(error) });
  }

  private scheduleRetry(queueId: string): void {
    const failureCount = (this.failureCountsByQueueId.get(queueId) ?? 0) + 1;
    this.failureCountsByQueueId.set(queueId, failureCount);
    const timer = setTimeout(() => {
      this.retryTimersByQueueId.delete(queueId);
      this.updateSends();
    }, getBackoffDelayMs(failureCount));
    this.retryTimersByQueueId.set(queueId, timer);
  }
}
