import type { TicketCardData, TicketColumn, TicketFilter } from '../types/board';

export interface TicketPlacement {
  /** Null for a new ticket. */
  before: TicketCardData | null;
  after: TicketCardData;
  /** As in the API: null is the top, and undefined keeps the position within a column. */
  previousTicketId?: string | null;
}

export function findTicketCard(
  columns: readonly TicketColumn[],
  ticketId: string,
): TicketCardData | undefined {
  return columns.flatMap(({ items }) => items).find(({ id }) => id === ticketId);
}

/** Returns the board that the server gives once the change is applied. Repeating it is harmless. */
export function placeTicket(
  columns: readonly TicketColumn[],
  filter: TicketFilter,
  { before, after, previousTicketId }: TicketPlacement,
): TicketColumn[] {
  const loadedCard = findTicketCard(columns, after.id);
  return columns.map((column) => {
    const index = column.items.findIndex(({ id }) => id === after.id);
    const isOnLaterPage =
      !loadedCard && column.nextCursor !== null && isInColumn(before, column, filter);
    const removedCard = isOnLaterPage ? before : column.items[index];
    const addedCard = isInColumn(after, column, filter) ? after : undefined;
    if (!removedCard && !addedCard) {
      return column;
    }
    const items = column.items.filter(({ id }) => id !== after.id);
    if (addedCard && !isOnLaterPage) {
      const keepsPosition = index !== -1 && previousTicketId === undefined;
      items.splice(
        keepsPosition ? index : items.findIndex(({ id }) => id === previousTicketId) + 1,
        0,
        addedCard,
      );
    }
    return {
      ...column,
      items,
      ticketCount: column.ticketCount + (addedCard ? 1 : 0) - (removedCard ? 1 : 0),
      points: column.points + (addedCard?.points ?? 0) - (removedCard?.points ?? 0),
    };
  });
}

export function removeTicket(columns: readonly TicketColumn[], ticketId: string): TicketColumn[] {
  return columns.map((column) => {
    const card = column.items.find(({ id }) => id === ticketId);
    return card
      ? {
          ...column,
          items: column.items.filter((item) => item !== card),
          ticketCount: column.ticketCount - 1,
          points: column.points - card.points,
        }
      : column;
  });
}

function isInColumn(
  ticket: TicketCardData | null,
  column: TicketColumn,
  filter: TicketFilter,
): boolean {
  const filterFields = ['cycleId', 'moduleId', 'assigneeId'] as const;
  return (
    ticket?.status === column.status &&
    filterFields.every((field) => filter[field] === null || filter[field] === ticket[field])
  );
}
