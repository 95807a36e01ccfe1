import { useTranslation } from 'react-i18next';

import { CouponSummaryCard } from '../../components/coupons/CouponSummaryCard';
import { PagedList } from '../../components/states/PagedList';
import { Button, Screen, SkeletonCards, StackHeader, StatusMessage } from '../../components/ui';
import { useSalonCoupons } from '../../hooks/queries/coupons';
import type { RootScreenProps } from '../../types/navigation';

export function MarketingScreen({ navigation }: RootScreenProps<'Marketing'>) {
  const { t } = useTranslation();
  const couponsQuery = useSalonCoupons();
  const createAction = {
    label: t('coupons.marketing.create'),
    onPress: () => navigation.navigate('CouponForm', {}),
  };

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('coupons.marketing.title')} />}
      footer={Boolean(couponsQuery.data?.length) && <Button icon="add" {...createAction} />}
    >
      <PagedList
        query={couponsQuery}
        skeleton={<SkeletonCards />}
        getKey={(coupon) => coupon.id}
        renderItem={(coupon) => <CouponSummaryCard coupon={coupon} />}
        emptyState={
          <StatusMessage
            illustration="coupon"
            title={t('coupons.marketing.emptyTitle')}
            message={t('coupons.marketing.emptyMessage')}
            action={createAction}
          />
        }
      />
    </Screen>
  );
}
