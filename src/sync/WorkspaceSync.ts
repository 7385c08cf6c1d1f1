import type { QueryClient, QueryFilters } from '@tanstack/react-query';

import { CachePersister, getCacheScope } from './cachePersistence';
import type { Services } from '../services/services';
import { type SessionState, useSessionStore } from '../stores/sessionStore';
import { applyEventBatch } from './events/applyEventBatch';
import { EventStream } from './events/EventStream';
import { createQueryClient, retryFailedQueriesOnReconnect } from './queryClient';

export interface WorkspaceIdentity {
  token: string;
  userId: string;
  workspaceId: string;
}

const openQueryClients = new Map<string, QueryClient>();

/** Returns the cache of `workspaceId` if it is the open workspace. */
export function findOpenQueryClient(workspaceId: string): QueryClient | undefined {
  return openQueryClients.get(workspaceId);
}

/** The cache and the event stream of one workspace. No other workspace ever shares them. */
export class WorkspaceSync {
  readonly queryClient = createQueryClient();
  readonly eventStream: EventStream;
  private stopFunctions: (() => void)[] = [];
  private isStopped = false;

  constructor(
    private readonly services: Services,
    private readonly identity: WorkspaceIdentity,
  ) {
    const { token, workspaceId } = identity;
    this.eventStream = new EventStream(services.serverUrl, { token, workspaceId });
  }

  /** Resolves once the stored cache is loaded, without waiting for the network. */
  async start(): Promise<void> {
    const { queryClient, eventStream } = this;
    const { userId, workspaceId } = this.identity;
    const { reportError } = this.services.crashReporter;
    const persister = new CachePersister(queryClient, getCacheScope(userId, workspaceId));
    await persister.restoreQueries().catch(reportError);
    if (this.isStopped) {
      queryClient.clear();
      return;
    }
    openQueryClients.set(workspaceId, queryClient);
    this.stopFunctions = [
      () => openQueryClients.delete(workspaceId),
      persister.persistChanges(reportError),
      eventStream.addFrameListener((frame) => {
        if (frame.type === 'events') {
          applyEventBatch(queryClient, frame);
        }
      }),
      eventStream.start(),
      retryFailedQueriesOnReconnect(queryClient),
      useSessionStore.subscribe((state, previousState) => {
        if (
          state.workspaceId === workspaceId &&
          getRightsKey(state) !== getRightsKey(previousState)
        ) {
          void dropDataOfOldRights(queryClient);
        }
      }),
      // Requests take the open workspace's id, so this cache must stop before React unmounts it.
      useSessionStore.subscribe((state) => {
        if (state.workspaceId !== workspaceId) {
          this.stop();
        }
      }),
    ];
  }

  stop(): void {
    this.isStopped = true;
    this.stopFunctions.splice(0).forEach((stopFunction) => stopFunction());
    this.queryClient.clear();
  }
}

function getRightsKey({ workspaces, workspaceId }: SessionState): string {
  const workspace = workspaces?.find(({ id }) => id === workspaceId);
  return JSON.stringify([workspace?.isAdmin, workspace?.dashboardRoles]);
}

/** What is on screen is fetched again, and refused if need be. The rest is removed. */
async function dropDataOfOldRights(queryClient: QueryClient): Promise<void> {
  const unobservedQueries: QueryFilters = { predicate: (query) => query.getObserversCount() === 0 };
  queryClient.removeQueries(unobservedQueries);
  await queryClient.invalidateQueries();
  // A screen that the new rights have closed cancels its fetch, which leaves its data.
  queryClient.removeQueries(unobservedQueries);
}
