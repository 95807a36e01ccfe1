import { addDays } from 'date-fns/addDays';
import { z } from 'zod';

import type { CouponResponse } from '../../api/generated';
import { i18n } from '../../i18n';
import { formatAmountInput } from '../../utils/currency';
import { formatIsoDate } from '../../utils/dates';
import { amountCentsSchema, createIntegerSchema, nameSchema } from '../../utils/fieldSchemas';

const MAX_DISCOUNT_PERCENT = 90;
const MAX_ISSUE_LIMIT = 1_000_000;
const DEFAULT_VALIDITY_DAYS = 30;

const commonFields = {
  title: nameSchema,
  minSpendCents: z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(amountCentsSchema),
  validity: z.object({ fromDate: z.string(), toDate: z.string() }),
  issueLimit: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createIntegerSchema(1, MAX_ISSUE_LIMIT).nullable()),
};

export const couponSchema = z
  .discriminatedUnion('kind', [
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
  ])
  .transform(({ validity, ...fields }) => ({
    ...fields,
    validFrom: validity.fromDate,
    validTo: validity.toDate,
  }));

export type CouponFormInput = z.input<typeof couponSchema>;
export type CouponFormOutput = z.output<typeof couponSchema>;

export function buildCouponFormInput(coupon: CouponResponse | undefined): CouponFormInput {
  if (!coupon) {
    const today = new Date();
    const validity = {
      fromDate: formatIsoDate(today),
      toDate: formatIsoDate(addDays(today, DEFAULT_VALIDITY_DAYS)),
    };
    return {
      title: '',
      kind: 'percent_off',
      value: '',
      minSpendCents: '',
      validity,
      issueLimit: '',
    };
  }
  return {
    title: coupon.title,
    kind: coupon.kind,
    value: coupon.kind === 'percent_off' ? String(coupon.value) : formatAmountInput(coupon.value),
    minSpendCents: coupon.minSpendCents > 0 ? formatAmountInput(coupon.minSpendCents) : '',
    validity: { fromDate: coupon.validFrom, toDate: coupon.validTo },
    issueLimit: String(coupon.issueLimit ?? ''),
  };
}
