import { CouponFormScreen } from '../../screens/merchant/CouponFormScreen';
import { MarketingScreen } from '../../screens/merchant/MarketingScreen';
import type { ScreenGroup } from '../../types/navigation';

export const couponScreens: ScreenGroup = {
  Marketing: { component: MarketingScreen, access: 'staff' },
  CouponForm: { component: CouponFormScreen, access: 'staff' },
};
