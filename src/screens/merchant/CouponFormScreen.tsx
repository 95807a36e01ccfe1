import { useTranslation } from 'react-i18next';

import type { CouponResponse } from '../../api/generated';
import { CouponCard } from '../../components/coupons/CouponCard';
import {
  buildCouponFormInput,
  completeCouponChanges,
  couponSchema,
} from '../../components/coupons/couponSchema';
import { CouponTermFields } from '../../components/coupons/CouponTermFields';
import { FormTextField } from '../../components/forms/FormTextField';
import { RecordFormScreen } from '../../components/salon/RecordFormScreen';
import { RecordLoader } from '../../components/salon/RecordLoader';
import { Banner } from '../../components/ui';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useSalonCoupons, useSaveCoupon } from '../../hooks/queries/coupons';
import { showSuccessToast } from '../../services/toasts';
import type { RootScreenProps } from '../../types/navigation';

export function CouponFormScreen({ route }: RootScreenProps<'CouponForm'>) {
  const { t } = useTranslation();
  const { couponId } = route.params;
  const couponsQuery = useSalonCoupons();

  if (!couponId) return <CouponForm />;
  return (
    <RecordLoader
      kind="coupons"
      title={t('coupons.form.edit')}
      query={couponsQuery}
      recordId={couponId}
    >
      {(coupon) => <CouponForm coupon={coupon} />}
    </RecordLoader>
  );
}

function CouponForm({ coupon }: { coupon?: CouponResponse }) {
  const { t } = useTranslation();
  const saveCoupon = useSaveCoupon(coupon?.id);
  const isFrozen = coupon !== undefined && coupon.issuedCount > 0;
  const form = useValidatedForm({
    schema: couponSchema,
    defaultValues: buildCouponFormInput(coupon),
    onSubmit: async (values, changes) => {
      const { title, issueLimit } = changes;
      // A first claim can freeze the coupon while the hidden term fields hold edits.
      await saveCoupon.mutateAsync({
        values,
        changes: isFrozen ? { title, issueLimit } : completeCouponChanges(values, changes),
      });
      showSuccessToast(t('coupons.form.saved'));
    },
  });

  return (
    <RecordFormScreen
      title={t(coupon ? 'coupons.form.edit' : 'coupons.marketing.create')}
      form={form}
      kind="coupons"
      record={coupon && { ...coupon, name: coupon.title }}
    >
      {isFrozen && <CouponCard coupon={coupon} />}
      <FormTextField
        control={form.control}
        name="title"
        label={t('coupons.form.title')}
        hint={t('coupons.form.titleHint')}
      />
      {!isFrozen && <CouponTermFields control={form.control} />}
      <FormTextField
        control={form.control}
        name="issueLimit"
        label={t('coupons.form.issueLimit')}
        hint={t('coupons.form.issueLimitHint')}
        keyboardType="number-pad"
      />
      <Banner
        icon="lock-closed-outline"
        message={t(isFrozen ? 'coupons.form.frozen' : 'coupons.form.freezeNotice')}
      />
    </RecordFormScreen>
  );
}
