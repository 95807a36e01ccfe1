import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

import type { CouponResponse } from '../api/generated';
import { i18n } from '../i18n';
import { formatMoney } from './currency';
import { formatDate, formatIsoDate } from './dates';
import { joinDetails } from './text';

type CouponValue = Pick<CouponResponse, 'kind' | 'value'>;
type CouponConditions = Pick<CouponResponse, 'minSpendCents' | 'validFrom' | 'validTo'>;

/** Formats a discount as "15% off" or "€10.00 off". */
export function formatCouponValue({ kind, value }: CouponValue): string {
  const discount = kind === 'percent_off' ? `${value}%` : formatMoney(value);
  return i18n.t('coupons.value', { discount });
}

/** Formats conditions as "Spend €50.00 · until 31 Jan". A future first day is shown too. */
export function formatCouponConditions(coupon: CouponConditions): string {
  const dates = { from: formatDay(coupon.validFrom), to: formatDay(coupon.validTo) };
  const hasStarted = coupon.validFrom <= formatIsoDate(new Date());
  return joinDetails(
    coupon.minSpendCents > 0
      ? i18n.t('coupons.minimumSpend', { amount: formatMoney(coupon.minSpendCents) })
      : i18n.t('coupons.noMinimumSpend'),
    i18n.t(hasStarted ? 'coupons.validUntil' : 'coupons.validBetween', dates),
  );
}

function formatDay(isoDate: string): string {
  return formatDate(isoDate, isThisYear(parseISO(isoDate)) ? 'd MMM' : undefined);
}

/** Returns how many more can be issued, which is `Infinity` without an issue limit. */
export function getRemainingCount(coupon: CouponResponse): number {
  return (coupon.issueLimit ?? Infinity) - coupon.issuedCount;
}
