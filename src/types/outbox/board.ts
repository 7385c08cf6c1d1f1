export interface BoardOutboxPayloads {
  'ticket.create': { projectId: string; title: string };
}
