export type OperatorRoutes = {
  Operator: undefined;
  OperatorSalons: undefined;
  OperatorSalon: { salonId: string };
  RecordTransfer: { salonId: string };
  BlockedRefunds: undefined;
  PendingPayouts: undefined;
};
