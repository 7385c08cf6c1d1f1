import { formatShortDate } from './dates';
import { formatList } from './text';
import { formatPoints, TICKET_PRIORITY_LABELS, TICKET_STATUS_LABELS } from './tickets';
import type { TicketField, TicketPriority, TicketStatus } from '../api/generated';
import type { TicketChanges } from '../types/board';
import type { OutboxEntry } from '../types/outbox';
import type { BoardOutboxPayloads } from '../types/outbox/board';

type GetName = (id: string) => string | undefined;

export interface TicketNames {
  getMemberName: GetName;
  getCycleName: GetName;
  getModuleName: GetName;
}

export const TICKET_FIELD_LABELS: Record<TicketField, string> = {
  title: 'Title',
  description: 'Description',
  status: 'Status',
  priority: 'Priority',
  points: 'Estimate',
  assigneeId: 'Assignee',
  cycleId: 'Cycle',
  moduleId: 'Module',
  dueDate: 'Due date',
};

/** Formats a value from a ticket's history. */
export function formatFieldValue(
  field: TicketField,
  value: string | null,
  names: TicketNames,
): string {
  if (!value) {
    return field === 'assigneeId' ? 'Unassigned' : 'None';
  }
  switch (field) {
    case 'status':
      return TICKET_STATUS_LABELS[value as TicketStatus];
    case 'priority':
      return TICKET_PRIORITY_LABELS[value as TicketPriority];
    case 'points':
      return formatPoints(Number(value));
    case 'assigneeId':
      return names.getMemberName(value) ?? '';
    case 'cycleId':
      return names.getCycleName(value) ?? 'Deleted cycle';
    case 'moduleId':
      return names.getModuleName(value) ?? 'Deleted module';
    case 'dueDate':
      return formatShortDate(value);
    default:
      return value;
  }
}

/** Returns what an unsent entry tried to do, and the text that the user typed for it. */
export function describeTicketEntry({ kind, payload }: OutboxEntry<keyof BoardOutboxPayloads>): {
  summary: string;
  typedText: string;
} {
  const joinText = ({ title, description }: TicketChanges): string =>
    [title, description].filter(Boolean).join('\n\n');
  switch (kind) {
    case 'ticket.create':
      return { summary: 'New ticket', typedText: joinText(payload.draft) };
    case 'ticket.update': {
      const labels = Object.entries(TICKET_FIELD_LABELS)
        .filter(([field]) => field in payload.changes)
        .map(([, label]) => label);
      return {
        summary: `${formatList(labels) || 'Position'} of “${payload.ticket.title}”`,
        typedText: joinText(payload.changes),
      };
    }
    case 'ticket.delete':
      return { summary: `Deleting “${payload.ticketTitle}”`, typedText: '' };
    case 'ticket.comment':
      return { summary: `Comment on “${payload.ticketTitle}”`, typedText: payload.body };
    case 'ticket.attach':
      return { summary: `${payload.file.name} for “${payload.ticketTitle}”`, typedText: '' };
  }
}
