export type CouponRoutes = {
  Marketing: undefined;
};
