import type { ReactNode } from 'react';

export interface KanbanItem {
  id: string;
}

export interface KanbanColumnData<Card extends KanbanItem, ColumnId extends string> {
  id: ColumnId;
  title: string;
  /** Drawn in the column's header and in its target on the drop bar. */
  renderIcon?: (size: number) => ReactNode;
  /** The server's count, which includes the cards that are not loaded. */
  count: number;
  /** Such as "13 pts" or "$47,209.80". */
  totalLabel?: string;
  cards: readonly Card[];
  paging?: { hasNextPage: boolean; isFetching: boolean; fetchNextPage: () => unknown };
}

export interface KanbanMove<Card extends KanbanItem, ColumnId extends string> {
  card: Card;
  toColumnId: ColumnId;
  /** The card above the new position, or null at the top of the column. */
  previousCardId: string | null;
}

/** Keep these functions stable, so that a card renders again only when it changes. */
export interface KanbanCardOptions<Card extends KanbanItem> {
  /** The content alone. The board draws the card's frame and padding. */
  renderCard: (card: Card) => ReactNode;
  /** The accessible name. */
  getCardLabel: (card: Card) => string;
  onPressCard: (card: Card) => void;
}
