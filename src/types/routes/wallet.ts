export type WalletRoutes = {
  Wallet: undefined;
  TopUp: { minimumCents?: number };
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
