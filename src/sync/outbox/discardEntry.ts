import { getHandler } from './handlers';
import type { Services } from '../../services/services';
import { removeEntry } from '../../stores/outboxStore';
import type { OutboxEntry } from '../../types/outbox';

/** Removes `entry`, which aborts its request if it is being sent. */
export async function discardEntry(entry: OutboxEntry, services: Services): Promise<void> {
  await removeEntry(entry.clientId);
  getHandler(entry.kind).releaseEntry?.(entry, services);
}
