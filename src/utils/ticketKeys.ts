import type { ProjectResponse } from '../api/generated';

const TICKET_KEY_PATTERN = /\b([A-Z][A-Z0-9]{0,4})-([1-9]\d{0,8})\b/gi;
const MAX_CARD_COUNT = 3;

export interface TicketKey {
  projectId: string;
  number: number;
}

/** Returns the first distinct keys in `body`, such as CTL-12, that belong to one of `projects`. */
export function findTicketKeys(body: string, projects: readonly ProjectResponse[]): TicketKey[] {
  return [...new Set(body.toUpperCase().match(TICKET_KEY_PATTERN))]
    .flatMap((ticketKey) => {
      const [projectKey, number] = ticketKey.split('-');
      const project = projects.find(({ key }) => key === projectKey);
      return project ? { projectId: project.id, number: Number(number) } : [];
    })
    .slice(0, MAX_CARD_COUNT);
}

export function mayContainTicketKey(body: string): boolean {
  return body.search(TICKET_KEY_PATTERN) >= 0;
}
