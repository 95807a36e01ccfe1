import { useTranslation } from 'react-i18next';

import { CouponForm } from '../../components/marketing/CouponForm';
import { RecordLoader } from '../../components/merchant/RecordLoader';
import { useSalonCoupons } from '../../hooks/coupons';
import type { RootScreenProps } from '../../types/navigation';

export function CouponFormScreen({ route }: RootScreenProps<'CouponForm'>) {
  const { t } = useTranslation();
  const { couponId } = route.params;
  const couponsQuery = useSalonCoupons();

  if (!couponId) return <CouponForm />;
  return (
    <RecordLoader title={t('coupons.form.edit')} query={couponsQuery} recordId={couponId}>
      {(coupon) => <CouponForm coupon={coupon} />}
    </RecordLoader>
  );
}
