export type PublicQueueRoutes = {
  Scan: undefined;
  /** `scannedAt` is the phone's time, set when the code has just been scanned or typed. */
  JoinQueue: { queueCode: string; scannedAt?: number };
};

export type QueueRoutes = {
  Ticket: { ticketId: string };
  Greeting: undefined;
};
