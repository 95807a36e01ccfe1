import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CouponFormInput, CouponFormOutput } from './couponSchema';
import { DateRangeFields } from '../forms/DateFields';
import { FormAmountField } from '../forms/FormTextField';
import { ChipGroup, ErrorText, Field, GroupHeading } from '../ui';

const COUPON_KINDS = ['percent_off', 'amount_off'] as const;

interface CouponTermFieldsProps {
  control: Control<CouponFormInput, unknown, CouponFormOutput>;
}

/** The fields that freeze at the coupon's first issue. */
export function CouponTermFields({ control }: CouponTermFieldsProps) {
  const { t } = useTranslation();
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const validFrom = useController({ control, name: 'validFrom' }).field;
  const { field: validTo, fieldState } = useController({ control, name: 'validTo' });
  const dateError = fieldState.error?.message;
  const isPercent = kind === 'percent_off';

  return (
    <>
      <Field label={t('coupons.form.kind')}>
        <ChipGroup
          label={t('coupons.form.kind')}
          options={COUPON_KINDS.map((value) => ({
            value,
            label: t(`coupons.form.kinds.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
      </Field>
      <FormAmountField
        control={control}
        name="value"
        label={t('coupons.form.value')}
        keyboardType={isPercent ? 'number-pad' : 'decimal-pad'}
        unit={isPercent ? '%' : undefined}
      />
      <FormAmountField
        control={control}
        name="minSpendCents"
        label={t('coupons.form.minimumSpend')}
        hint={t('coupons.form.minimumSpendHint')}
      />
      <GroupHeading title={t('coupons.form.validity')} />
      <DateRangeFields
        fromDate={validFrom.value}
        toDate={validTo.value}
        onChange={({ fromDate, toDate }) => {
          validFrom.onChange(fromDate);
          validTo.onChange(toDate);
        }}
      />
      {dateError ? <ErrorText message={dateError} /> : null}
    </>
  );
}
