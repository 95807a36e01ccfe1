import { addDays } from 'date-fns/addDays';
import { z } from 'zod';

import type { CouponRequest, CouponResponse } from '../../api/generated';
import { MAX_DISCOUNT_PERCENT, MAX_ISSUE_LIMIT } from '../../config/generatedLimits';
import { i18n } from '../../i18n';
import { formatAmountInput } from '../../utils/currency';
import { formatIsoDate } from '../../utils/dates';
import {
  amountCentsSchema,
  createIntegerSchema,
  createRequiredTextSchema,
} from '../../utils/fieldSchemas';

const DEFAULT_VALIDITY_DAYS = 30;

const commonFields = {
  title: createRequiredTextSchema(i18n.t('coupons.form.titleRequired')),
  minSpendCents: z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(amountCentsSchema),
  validFrom: z.string(),
  validTo: z.string(),
  issueLimit: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createIntegerSchema(1, MAX_ISSUE_LIMIT).nullable()),
};

export const couponSchema = z.discriminatedUnion('kind', [
  z.object({
    ...commonFields,
    kind: z.literal('percent_off'),
    value: createIntegerSchema(1, MAX_DISCOUNT_PERCENT),
  }),
  z.object({
    ...commonFields,
    kind: z.literal('amount_off'),
    value: amountCentsSchema.pipe(z.number().positive(i18n.t('coupons.form.valueTooLow'))),
  }),
]);

export type CouponFormInput = z.input<typeof couponSchema>;
export type CouponFormOutput = z.output<typeof couponSchema>;

export function buildCouponFormInput(coupon: CouponResponse | undefined): CouponFormInput {
  if (!coupon) {
    const today = new Date();
    return {
      title: '',
      kind: 'percent_off',
      value: '',
      minSpendCents: '',
      validFrom: formatIsoDate(today),
      validTo: formatIsoDate(addDays(today, DEFAULT_VALIDITY_DAYS)),
      issueLimit: '',
    };
  }
  return {
    title: coupon.title,
    kind: coupon.kind,
    value: coupon.kind === 'percent_off' ? String(coupon.value) : formatAmountInput(coupon.value),
    minSpendCents: coupon.minSpendCents > 0 ? formatAmountInput(coupon.minSpendCents) : '',
    validFrom: coupon.validFrom,
    validTo: coupon.validTo,
    issueLimit: String(coupon.issueLimit ?? ''),
  };
}

/** `kind` gives `value` its unit, so a change to either sends both. */
export function completeCouponChanges(
  { kind, value }: CouponFormOutput,
  changes: Partial<CouponRequest>,
): Partial<CouponRequest> {
  return 'kind' in changes || 'value' in changes ? { ...changes, kind, value } : changes;
}
