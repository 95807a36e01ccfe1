export type ReportRoutes = {
  Reports: undefined;
};
