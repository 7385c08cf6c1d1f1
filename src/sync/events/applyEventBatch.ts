import type { QueryClient } from '@tanstack/react-query';

import type { EventBatch } from '../../api/generated';
import { useSessionStore } from '../../stores/sessionStore';
import { applyChatEvent } from '../chat/applyChatEvent';
import { refreshMatchingQueries, refreshQueries } from '../queryClient';

/** Brings the cache up to date with a batch from the socket or the poll. */
export function applyEventBatch(queryClient: QueryClient, batch: EventBatch): void {
  const { user } = useSessionStore.getState();
  if (!user) {
    return;
  }
  if (batch.isReset) {
    void refreshMatchingQueries(queryClient, () => true);
    return;
  }
  batch.items.forEach((event) => applyChatEvent(queryClient, event, user.id));
  void refreshQueries(queryClient, batch.items);
}
