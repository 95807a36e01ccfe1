import { useTranslation } from 'react-i18next';

import type { UserCouponResponse } from '../../api/generated';
import { Badge } from '../ui';
import { CouponCard } from './CouponCard';

interface UserCouponItemProps {
  userCoupon: UserCouponResponse;
  onPress?: () => void;
}

export function UserCouponItem({ userCoupon, onPress }: UserCouponItemProps) {
  const { t } = useTranslation();
  const { coupon, salonName, status } = userCoupon;
  const isUnusable = status !== 'unused';
  return (
    <CouponCard
      coupon={coupon}
      salonName={salonName}
      isMuted={isUnusable}
      trailing={isUnusable && <Badge tone="neutral" label={t(`coupons.userStatus.${status}`)} />}
      onPress={onPress}
    />
  );
}
