import { formatCount } from './text';
import type { TicketPriority, TicketStatus } from '../api/generated';
import type { TicketProperties } from '../types/board';

export const TICKET_STATUS_LABELS: Record<TicketStatus, string> = {
  backlog: 'Backlog',
  todo: 'Todo',
  in_progress: 'In progress',
  review: 'Review',
  done: 'Done',
};

export const TICKET_PRIORITY_LABELS: Record<TicketPriority, string> = {
  none: 'No priority',
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  urgent: 'Urgent',
};

export function formatTicketKey(projectKey: string, number: number | null): string {
  return number === null ? 'New ticket' : `${projectKey}-${number}`;
}

export function formatPoints(points: number): string {
  return formatCount(points, 'pt');
}

export function getDueDateColor(
  { dueDate, status }: Pick<TicketProperties, 'dueDate' | 'status'>,
  today: string,
): 'warning' | 'danger' | undefined {
  if (dueDate === null || status === 'done' || dueDate > today) {
    return undefined;
  }
  return dueDate === today ? 'warning' : 'danger';
}

/** Returns "CA" for "Controller app" and "WEB" for "Website". */
export function suggestProjectKey(name: string): string {
  const words = name
    .normalize('NFD')
    .replace(/[^A-Za-z\s]/g, '')
    .toUpperCase()
    .split(/\s+/)
    .filter(Boolean);
  return (words.length > 1 ? words.map((word) => word[0]) : words).join('').slice(0, 3);
}
