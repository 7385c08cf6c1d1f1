import type { TicketCardData, TicketChanges, TicketDraft } from '../board';
import type { LocalFile } from '../files';

/** An entry's `queueId` is its ticket's id. */
export interface BoardOutboxPayloads {
  'ticket.create': { projectId: string; draft: TicketDraft };
  /** `ticket` is the card before the edit. */
  'ticket.update': { ticket: TicketCardData; changes: TicketChanges };
  'ticket.comment': { ticketTitle: string; body: string };
  /** `fileId` is set once the upload has finished. */
  'ticket.attach': { ticketTitle: string; file: LocalFile; fileId?: string };
}
