import { findTicketCard, placeTicket, removeTicket } from './ticketColumns';
import type { TicketColumn, TicketData, TicketFilter } from '../types/board';
import type { OutboxEntry } from '../types/outbox';

type TicketEntry = OutboxEntry<'ticket.create' | 'ticket.update'>;
type BoardEntry = TicketEntry | OutboxEntry<'ticket.delete'>;

/** Leaves out the refused entries, and the edits of a ticket whose creation was refused. */
function selectPendingEntries<Entry extends BoardEntry>(entries: readonly Entry[]): Entry[] {
  const refusedIds = new Set(
    entries.filter(({ failureMessage }) => failureMessage !== null).map(({ clientId }) => clientId),
  );
  return entries.filter(
    ({ clientId, queueId }) => !refusedIds.has(clientId) && !refusedIds.has(queueId),
  );
}

function applyEntry(
  ticket: TicketData | undefined,
  { kind, payload, queueId }: TicketEntry,
): TicketData {
  if (kind === 'ticket.update') {
    return { ...(ticket ?? payload.ticket), ...payload.changes, isPending: true };
  }
  return (
    ticket ?? {
      ...payload.draft,
      id: queueId,
      projectId: payload.projectId,
      number: null,
      isPending: true,
    }
  );
}

export function applyEntriesToTicket(
  ticket: TicketData | undefined,
  entries: readonly TicketEntry[],
): TicketData | undefined {
  return selectPendingEntries(entries).reduce<TicketData | undefined>(applyEntry, ticket);
}

export function applyEntriesToBoard(
  serverColumns: TicketColumn[],
  filter: TicketFilter,
  entries: readonly BoardEntry[],
): TicketColumn[] {
  return selectPendingEntries(entries).reduce((columns, entry) => {
    if (entry.kind === 'ticket.delete') {
      return removeTicket(columns, entry.queueId);
    }
    const edit = entry.kind === 'ticket.update' ? entry.payload : undefined;
    return placeTicket(columns, filter, {
      before: edit?.ticket ?? null,
      after: applyEntry(findTicketCard(columns, entry.queueId), entry),
      previousTicketId: edit?.changes.previousTicketId,
    });
  }, serverColumns);
}

export function getEntryProjectId({ kind, payload }: BoardEntry): string {
  return kind === 'ticket.update' ? payload.ticket.projectId : payload.projectId;
}
