import { useTranslation } from 'react-i18next';

import { buildCouponFormInput, couponSchema } from './couponSchema';
import { CouponTermFields } from './CouponTermFields';
import type { CouponResponse } from '../../api/generated';
import { useSaveCoupon } from '../../hooks/coupons';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showSuccessToast } from '../../services/toasts';
import { CouponCard } from '../coupons/CouponCard';
import { FormTextField } from '../forms/FormTextField';
import { RecordFormScreen } from '../merchant/RecordFormScreen';
import { Banner } from '../ui';

export function CouponForm({ coupon }: { coupon?: CouponResponse }) {
  const { t } = useTranslation();
  const saveCoupon = useSaveCoupon(coupon?.id);
  const isFrozen = coupon !== undefined && coupon.issuedCount > 0;
  const form = useValidatedForm({
    schema: couponSchema,
    defaultValues: buildCouponFormInput(coupon),
    onSubmit: async ({ title, issueLimit, ...terms }) => {
      // A first claim can freeze the coupon while the hidden term fields hold edits.
      await saveCoupon.mutateAsync({ ...(isFrozen ? coupon : terms), title, issueLimit });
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
