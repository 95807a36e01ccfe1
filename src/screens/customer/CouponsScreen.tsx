import { useTranslation } from 'react-i18next';

import type { UserCouponResponse } from '../../api/generated';
import { UserCouponItem } from '../../components/coupons/UserCouponItem';
import { CollapsibleSection } from '../../components/domain/CollapsibleSection';
import { QueryContent } from '../../components/states/QueryContent';
import { Screen, SkeletonCards, StatusMessage } from '../../components/ui';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useOwnCoupons } from '../../hooks/queries/coupons';

export function CouponsScreen() {
  const couponsQuery = useOwnCoupons();
  return (
    <Screen onRefresh={couponsQuery.refetch}>
      <QueryContent query={couponsQuery} skeleton={<SkeletonCards />}>
        {(userCoupons) => <CouponList userCoupons={userCoupons} />}
      </QueryContent>
    </Screen>
  );
}

function CouponList({ userCoupons }: { userCoupons: UserCouponResponse[] }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const unusedCoupons = userCoupons.filter(({ status }) => status === 'unused');
  const inactiveCoupons = userCoupons.filter(({ status }) => status !== 'unused').reverse();

  return (
    <>
      {unusedCoupons.map((userCoupon) => (
        <UserCouponItem
          key={userCoupon.id}
          userCoupon={userCoupon}
          onPress={() => navigation.navigate('SalonDetail', { salonId: userCoupon.coupon.salonId })}
        />
      ))}
      {unusedCoupons.length === 0 && (
        <StatusMessage
          illustration="coupon"
          title={t('coupons.own.emptyTitle')}
          message={t('coupons.own.emptyMessage')}
          action={{
            label: t('coupons.own.emptyAction'),
            onPress: () => navigation.navigate('CustomerTabs', { screen: 'Nearby' }),
          }}
        />
      )}
      <CollapsibleSection title={t('coupons.own.inactive')} count={inactiveCoupons.length}>
        {inactiveCoupons.map((userCoupon) => (
          <UserCouponItem key={userCoupon.id} userCoupon={userCoupon} />
        ))}
      </CollapsibleSection>
    </>
  );
}
