import type { PaymentOption, PaymentOptionsResponse } from '../../../api/generated';
import { i18n } from '../../../i18n';
import { formatCouponValue } from '../../../utils/coupons';
import { formatMoney } from '../../../utils/currency';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

export function requiresTopup(option: PaymentOption): boolean {
  return option.refusal?.code === 'insufficient_balance';
}

export function isSelectable(option: PaymentOption): boolean {
  return !option.refusal || requiresTopup(option);
}

/** Returns the customer's choice while it can be selected, and otherwise the server's default. */
export function findSelectedOption(
  { options, defaultOptionId }: PaymentOptionsResponse,
  chosenId: string | undefined,
): PaymentOption | undefined {
  const candidates = options.filter(isSelectable);
  return (
    candidates.find(({ id }) => id === chosenId) ??
    candidates.find(({ id }) => id === defaultOptionId)
  );
}

/** Returns why `option` cannot be selected, with the coupon's own limit where it has one. */
export function formatRefusal({ refusal, coupon }: PaymentOption): string | undefined {
  if (coupon && refusal?.code === 'coupon_minimum_spend') {
    return i18n.t('pay.option.minimumSpend', { amount: formatMoney(coupon.minSpendCents) });
  }
  if (coupon && refusal?.code === 'coupon_not_started') {
    return i18n.t('pay.option.validFrom', { date: formatDate(coupon.validFrom) });
  }
  return refusal?.message;
}

/** Formats the source as "Balance", "Coupon · 15% off" or "Service card · Cut". */
export function formatSourceName({ paidBy, coupon, card }: PaymentOption): string {
  return joinDetails(
    i18n.t(`orders.shortSource.${paidBy}`),
    coupon && formatCouponValue(coupon),
    card?.serviceName,
  );
}
