import type { EventType } from '../api/generated';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface CrewlaneQueryMeta extends Record<string, unknown> {
  /** The events, and the local mutations, after which the query is fetched again. */
  refreshOn?: readonly EventType[];
  /** Limits `refreshOn` to the events whose `recordId` or `parentId` has this value. */
  recordId?: string;
  /** False keeps the result off the phone's storage. */
  isPersisted?: boolean;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: CrewlaneQueryMeta;
  }
}
