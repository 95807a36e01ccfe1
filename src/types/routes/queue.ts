export type PublicQueueRoutes = {
  Scan: undefined;
  JoinQueue: { queueCode: string };
};

export type QueueRoutes = {
  Ticket: { ticketId: string };
  Greeting: undefined;
};
