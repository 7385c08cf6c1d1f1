import type { TicketCardData, TicketChanges, TicketDraft } from '../board';
import type { LocalFile } from '../files';

/** An entry's `queueId` is its ticket's id. */
export interface BoardOutboxPayloads {
  /** With `wasAttempted`, the server may have the ticket although no response arrived. */
  'ticket.create': { projectId: string; draft: TicketDraft; wasAttempted?: boolean };
  /** `ticket` is the card before the edit. */
  'ticket.update': { ticket: TicketCardData; changes: TicketChanges };
  'ticket.delete': { projectId: string; ticketTitle: string };
  'ticket.comment': { ticketTitle: string; body: string };
  /** `fileId` is set once the upload has finished. */
  'ticket.attach': { ticketTitle: string; file: LocalFile; fileId?: string };
}
