import { clearCachesExcept, getCacheScope } from './cachePersistence';
import type { Credentials } from '../api/client';
import { deleteDrafts } from '../services/draftStorage';
import { showToast } from '../services/feedback';
import type { Services } from '../services/services';
import { useOutboxStore } from '../stores/outboxStore';
import {
  endSession,
  removeWorkspace,
  type SessionState,
  useSessionStore,
} from '../stores/sessionStore';
import { discardEntry } from './outbox/discardEntry';

/** Acts on an error `code` that says that `credentials` no longer work. */
export function handleAccessLoss(code: string, { token, workspaceId }: Credentials): void {
  const session = useSessionStore.getState();
  if (!token || token !== session.token) {
    return;
  }
  const workspace = session.workspaces?.find(({ id }) => id === workspaceId);
  if (code === 'session_expired') {
    endSession();
    showToast('info', 'You’ve been signed out. Sign in again to continue.');
  } else if (code === 'workspace_not_found' && workspace) {
    removeWorkspace(workspace.id);
    showToast('info', `You no longer have access to ${workspace.name}.`);
  }
}

/** Deletes local data as access to it ends. Returns a function that stops doing so. */
export function watchForAccessLoss(services: Services): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (state.workspaces !== previousState.workspaces) {
      deleteInaccessibleData(state, services).catch(services.crashReporter.reportError);
    }
    const isListed = ({ id }: { id: string }): boolean =>
      state.workspaces?.some((workspace) => workspace.id === id) ?? false;
    if (previousState.workspaces?.every(isListed) === false) {
      services.fileSystem.clearDownloads().catch(services.crashReporter.reportError);
    }
  });
}

async function deleteInaccessibleData(
  { user, workspaces }: SessionState,
  services: Services,
): Promise<void> {
  if (!user || !workspaces) {
    // The outbox stays, so that an expired session loses nothing.
    await clearCachesExcept([]);
    return;
  }
  const workspaceIds = workspaces.map(({ id }) => id);
  await clearCachesExcept(workspaceIds.map((workspaceId) => getCacheScope(user.id, workspaceId)));
  await deleteDrafts(user.id, workspaceIds);
  for (const entry of useOutboxStore.getState().entries) {
    if (entry.userId === user.id && !workspaceIds.includes(entry.workspaceId)) {
      await discardEntry(entry, services);
    }
  }
}
