import type { QueryClient } from '@tanstack/react-query';

import type { EventBatch } from '../../api/generated';
import { refreshMatchingQueries, refreshQueries } from '../queryClient';

/** Brings the cache up to date with a batch from the socket or the poll. */
export function applyEventBatch(queryClient: QueryClient, batch: EventBatch): void {
  if (batch.isReset) {
    void refreshMatchingQueries(queryClient, () => true);
    return;
  }
  void refreshQueries(queryClient, batch.items);
}
