export type PublicQueueRoutes = {
  Scan: undefined;
  JoinQueue: {
    queueCode: string;
    /** The phone's time, set when the code has just been scanned or typed. */
    scannedAt?: number;
    // The choices are parameters so that the saved route keeps them through sign-in.
    serviceId?: string;
    preferredStaffId?: string;
  };
};

export type QueueRoutes = {
  Ticket: { ticketId: string };
  WalkIn: { branchId: string };
  Greeting: undefined;
};
