import { replaceEqualDeep, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { type BoardColumn, getBoard, listTickets, type TicketStatus } from '../../api/generated';
import { MAX_PAGE_SIZE } from '../../config/limits';
import { boardKeys } from '../../sync/boardCache';
import type { TicketColumn, TicketFilter } from '../../types/board';
import { applyEntriesToBoard, getEntryProjectId } from '../../utils/pendingTickets';
import { useOutboxEntries } from '../Common/useOutbox';

export interface Board {
  query: UseQueryResult<TicketColumn[]>;
  /** The server's columns with the outbox's changes applied. */
  columns: TicketColumn[];
  fetchNextPage: (column: TicketColumn) => void;
}

/**
 * One query holds all five columns, so that a card is never in two of them. Each fetch reloads as
 * many cards as the user has scrolled to.
 */
export function useBoard(projectId: string, filter: TicketFilter): Board {
  const minCardCounts = useRef(new Map<TicketStatus, number>());
  const entries = useOutboxEntries(['ticket.create', 'ticket.update', 'ticket.delete']).filter(
    (entry) => getEntryProjectId(entry) === projectId,
  );

  async function fillColumn(column: BoardColumn, signal: AbortSignal): Promise<BoardColumn> {
    const { status, items, nextCursor } = column;
    if (nextCursor === null || items.length >= (minCardCounts.current.get(status) ?? 0)) {
      return column;
    }
    const page = await listTickets(
      projectId,
      { ...filter, status, cursor: nextCursor, limit: MAX_PAGE_SIZE },
      { signal },
    );
    return fillColumn(
      { ...column, items: [...items, ...page.items], nextCursor: page.nextCursor },
      signal,
    );
  }

  const query = useQuery<TicketColumn[]>({
    queryKey: boardKeys.getBoardKey(projectId, filter),
    async queryFn({ signal }) {
      const { columns } = await getBoard(projectId, filter, { signal });
      return Promise.all(columns.map((column) => fillColumn(column, signal)));
    },
    structuralSharing: (oldData, newData) =>
      reuseUnchangedCards((oldData ?? []) as TicketColumn[], newData as TicketColumn[]),
    meta: { refreshOn: ['ticket.changed', 'cycle.changed', 'module.changed'], recordId: projectId },
  });

  function fetchNextPage({ status, items }: TicketColumn): void {
    minCardCounts.current.set(status, items.length + entries.length + 1);
    void query.refetch();
  }

  return { query, columns: applyEntriesToBoard(query.data ?? [], filter, entries), fetchNextPage };
}

/** The default sharing compares by index, so one new card would render all those below it. */
function reuseUnchangedCards(
  oldColumns: TicketColumn[],
  newColumns: TicketColumn[],
): TicketColumn[] {
  const oldCards = new Map(oldColumns.flatMap(({ items }) => items).map((card) => [card.id, card]));
  return newColumns.map((column) => ({
    ...column,
    items: column.items.map((card) => replaceEqualDeep(oldCards.get(card.id), card)),
  }));
}
