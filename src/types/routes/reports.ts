export type ReportRoutes = {
  Reports: undefined;
  Statement: undefined;
  DayClose: undefined;
  RevenueReport: undefined;
  UnusedVisits: undefined;
  QueueReport: undefined;
  AuditLog: undefined;
};
