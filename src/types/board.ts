import type {
  BoardColumn,
  TicketCreate,
  TicketDetails,
  TicketSummary,
  TicketUpdate,
} from '../api/generated';

/** A ticket as its card shows it. `number` is null until the server has created it. */
export type TicketCardData = Omit<TicketSummary, 'number' | 'sortKey' | 'completedAt'> & {
  number: number | null;
  isPending?: boolean;
};

/** A ticket whose details are missing while only its card is on the phone. */
export type TicketData = TicketCardData & Partial<Omit<TicketDetails, keyof TicketCardData>>;

export type TicketProperties = Pick<
  TicketSummary,
  'status' | 'priority' | 'points' | 'assigneeId' | 'cycleId' | 'moduleId' | 'dueDate'
>;

export type TicketDraft = Omit<TicketCreate, 'clientId'> & TicketProperties;

export type TicketChanges = Omit<TicketUpdate, 'clientId'>;

export type TicketFilter = Pick<TicketSummary, 'cycleId' | 'moduleId' | 'assigneeId'>;

export type TicketColumn = Omit<BoardColumn, 'items'> & { items: TicketCardData[] };
