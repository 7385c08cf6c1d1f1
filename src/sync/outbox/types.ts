import type { QueryClient } from '@tanstack/react-query';

import type { RequestOptions } from '../../api/client';
import type { Services } from '../../services/services';
import type { OutboxEntry, OutboxKind } from '../../types/outbox';

export interface SendContext {
  services: Services;
  /** For every request: the entry's workspace, and a signal that aborts when it is discarded. */
  requestOptions: Required<RequestOptions>;
  /** Returns undefined while another workspace is open. */
  findQueryClient: () => QueryClient | undefined;
}

export interface OutboxHandler<Kind extends OutboxKind> {
  /** Sends `entry` and puts the result in the cache. The entry is removed once this resolves. */
  sendEntry: (entry: OutboxEntry<Kind>, context: SendContext) => Promise<void>;
  /** Frees what the entry holds, such as retained files, once it is sent or discarded. */
  releaseEntry?: (entry: OutboxEntry<Kind>, services: Services) => void;
  /** Whether the later entries of the queue depend on this one, and wait while it is failed. */
  isPrerequisite?: boolean;
}

export type OutboxHandlers<Kinds extends OutboxKind> = { [Kind in Kinds]: OutboxHandler<Kind> };
