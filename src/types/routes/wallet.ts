export type WalletRoutes = {
  Wallet: undefined;
  TopUp: { minimumCents?: number };
  /** `isNew` is set when the user comes from the top-up form instead of the history. */
  TopUpStatus: { topupId: string; isNew?: boolean };
  RequestRefund: undefined;
  RefundStatus: { transactionId: string };
  SetPin: undefined;
  ResetPin: undefined;
  CounterTopUp: undefined;
};

export type MemberCenterRoutes = {
  Balance: undefined;
  Orders: undefined;
  ServiceCards: undefined;
  Coupons: undefined;
};
