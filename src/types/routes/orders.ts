export type OrderRoutes = {
  Pay: { orderId: string };
  Receipt: { orderId: string; isNewPayment?: boolean };
  NewBill: { userId: string; ticketId?: string; serviceId?: string; staffId?: string };
  BillDetail: { orderId: string };
  IssueCard: { userId: string };
  Transactions: undefined;
  UnpaidBills: undefined;
};
