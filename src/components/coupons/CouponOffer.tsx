import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { CouponCard } from './CouponCard';
import type { CouponOfferResponse } from '../../api/generated';
import { useSignInNavigation } from '../../hooks/navigation/useSignInNavigation';
import { useClaimCoupon, useOwnCoupons } from '../../hooks/queries/coupons';
import { showSuccessToast } from '../../services/toasts';
import { durations } from '../../theme';
import { Badge, Button } from '../ui';

/** A coupon on a salon's page: a Claim button, or the status of the one that the user holds. */
export function CouponOffer({ coupon }: { coupon: CouponOfferResponse }) {
  const { t } = useTranslation();
  const { requireSignIn } = useSignInNavigation();
  const claim = useClaimCoupon(coupon.id);
  const ownCoupons = useOwnCoupons().data ?? [];
  const ownCoupon = ownCoupons.find(({ couponId }) => couponId === coupon.id);
  const status = ownCoupon?.status ?? (claim.isSuccess ? 'unused' : undefined);

  function claimCoupon() {
    claim.mutate(undefined, { onSuccess: () => showSuccessToast(t('coupons.claimed')) });
  }

  const trailing = status ? (
    <Animated.View entering={ZoomIn.duration(durations.short)}>
      <Badge
        tone={status === 'unused' ? 'success' : 'neutral'}
        label={t(`coupons.userStatus.${status}`)}
      />
    </Animated.View>
  ) : (
    <Button
      variant="link"
      label={t('coupons.claim')}
      aria-label={t('coupons.claimLabel', { title: coupon.title })}
      isLoading={claim.isPending}
      onPress={() => requireSignIn(claimCoupon)}
    />
  );
  return <CouponCard coupon={coupon} isMuted={status === 'used'} trailing={trailing} />;
}
