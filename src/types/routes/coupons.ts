export type CouponRoutes = {
  Marketing: undefined;
  CouponDetail: { couponId: string };
  CouponForm: { couponId?: string };
};
