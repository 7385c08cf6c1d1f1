export type BoardRoutes = {
  TicketDetail: { ticketId: string };
};
