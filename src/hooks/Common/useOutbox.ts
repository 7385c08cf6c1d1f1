import { useShallow } from 'zustand/react/shallow';

import { useServices } from './useServices';
import { useCurrentUser, useWorkspace } from './useSession';
import { useShowError } from './useShowError';
import { updateEntry, useOutboxStore } from '../../stores/outboxStore';
import { discardEntry } from '../../sync/outbox/discardEntry';
import type { OutboxEntry, OutboxKind } from '../../types/outbox';

/** Returns the open workspace's unsent entries of `kinds`, oldest first. */
export function useOutboxEntries<Kind extends OutboxKind>(
  kinds: readonly Kind[],
  queueId?: string,
): OutboxEntry<Kind>[] {
  const userId = useCurrentUser().id;
  const workspaceId = useWorkspace().id;
  return useOutboxStore(
    useShallow(({ entries }) =>
      entries.filter(
        (entry) =>
          entry.userId === userId &&
          entry.workspaceId === workspaceId &&
          kinds.some((kind) => kind === entry.kind) &&
          (queueId === undefined || entry.queueId === queueId),
      ),
    ),
  ) as OutboxEntry<Kind>[];
}

interface OutboxActions {
  retryEntry: (entry: OutboxEntry) => void;
  discardEntry: (entry: OutboxEntry) => void;
}

export function useOutboxActions(): OutboxActions {
  const services = useServices();
  const showError = useShowError();
  return {
    retryEntry: (entry) => updateEntry(entry, { failureMessage: null }).catch(showError),
    discardEntry: (entry) => discardEntry(entry, services).catch(showError),
  };
}
