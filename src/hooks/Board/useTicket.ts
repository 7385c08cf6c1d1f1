import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getTicket, listTicketEdits, type TicketEditResponse } from '../../api/generated';
import { enqueueEntry, findEntry } from '../../stores/outboxStore';
import { boardKeys, findCachedCard } from '../../sync/boardCache';
import { discardEntry } from '../../sync/outbox/discardEntry';
import type { TicketChanges, TicketData } from '../../types/board';
import type { OutboxEntry } from '../../types/outbox';
import type { BoardOutboxPayloads } from '../../types/outbox/board';
import { applyEntriesToTicket } from '../../utils/pendingTickets';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useAppNavigation } from '../Common/useAppNavigation';
import { useOutboxEntries } from '../Common/useOutbox';
import { type PagedQuery, usePagedQuery } from '../Common/usePagedQuery';
import { useServices } from '../Common/useServices';
import { useShowError } from '../Common/useShowError';

const TICKET_ENTRY_KINDS = [
  'ticket.create',
  'ticket.update',
  'ticket.delete',
  'ticket.comment',
  'ticket.attach',
] as const;

interface TicketQuery {
  data: TicketData | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** The ticket with the outbox's changes applied. Its card stands in until the details load. */
export function useTicket(ticketId: string): TicketQuery {
  const queryClient = useQueryClient();
  const entries = useOutboxEntries(['ticket.create', 'ticket.update'], ticketId);
  const isOnServer = entries.every(({ kind }) => kind !== 'ticket.create');
  const { data, error, refetch } = useQuery({
    queryKey: boardKeys.getTicketKey(ticketId),
    queryFn: ({ signal }) => getTicket(ticketId, { signal }),
    enabled: isOnServer,
    // Not limited by `recordId`, since one event covers all the tickets of a carry-over.
    meta: { refreshOn: ['ticket.changed', 'comment.changed'] },
  });
  return {
    data: applyEntriesToTicket(data ?? findCachedCard(queryClient, ticketId), entries),
    error,
    refetch: async () => isOnServer && refetch(),
  };
}

export function queueTicketChanges(ticket: TicketData, changes: TicketChanges): Promise<void> {
  const { description, attachments, ...card } = ticket;
  return enqueueEntry('ticket.update', ticket.id, { ticket: card, changes });
}

export function useChangeTicket(): (ticket: TicketData, changes: TicketChanges) => void {
  const showError = useShowError();
  return (ticket, changes) => void queueTicketChanges(ticket, changes).catch(showError);
}

/** Queues the ticket's deletion in place of its unsent changes. */
export function useDeleteTicket(ticket: TicketData): ApiMutation<void, void> {
  const navigation = useAppNavigation();
  const services = useServices();
  const entries = useOutboxEntries(TICKET_ENTRY_KINDS, ticket.id);
  return useApiMutation({
    async mutationFn() {
      const creation = findEntry(ticket.id);
      // An attempted creation may still arrive, so it is completed first and then deleted.
      const keepsCreation = creation?.kind === 'ticket.create' && creation.payload.wasAttempted;
      const obsoleteEntries = entries.filter(
        ({ kind }) => kind !== 'ticket.create' || !keepsCreation,
      );
      navigation.goBack();
      await Promise.all(obsoleteEntries.map((entry) => discardEntry(entry, services)));
      if (!creation || keepsCreation) {
        await enqueueEntry('ticket.delete', ticket.id, {
          projectId: ticket.projectId,
          ticketTitle: ticket.title,
        });
      }
    },
    successMessage: 'Ticket deleted',
  });
}

export function useRefusedTicketEntries(
  ticketId?: string,
): OutboxEntry<keyof BoardOutboxPayloads>[] {
  return useOutboxEntries(TICKET_ENTRY_KINDS, ticketId).filter(
    ({ failureMessage }) => failureMessage !== null,
  );
}

export function useTicketEdits(ticketId: string): PagedQuery<TicketEditResponse> {
  return usePagedQuery({
    queryKey: ['ticketEdits', ticketId],
    fetchPage: (cursor, options) => listTicketEdits(ticketId, { cursor }, options),
    meta: { refreshOn: ['ticket.changed'] },
  });
}
