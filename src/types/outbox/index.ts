import type { BoardOutboxPayloads } from './board';
import type { ChatOutboxPayloads } from './chat';
import type { DocumentOutboxPayloads } from './documents';

/** The stored payload of each kind of entry. A released shape changes only with a migration. */
export type OutboxPayloads = ChatOutboxPayloads & BoardOutboxPayloads & DocumentOutboxPayloads;

export type OutboxKind = keyof OutboxPayloads;

export type OutboxEntry<Kind extends OutboxKind = OutboxKind> = {
  [EntryKind in Kind]: {
    formatVersion: 1;
    kind: EntryKind;
    payload: OutboxPayloads[EntryKind];
    clientId: string;
    userId: string;
    workspaceId: string;
    /** Entries with one `queueId`, a channel's or a ticket's id, are sent in `position` order. */
    queueId: string;
    position: number;
    createdAt: string;
    /** The server's refusal. A failed entry waits for Retry or Discard. */
    failureMessage: string | null;
  };
}[Kind];
