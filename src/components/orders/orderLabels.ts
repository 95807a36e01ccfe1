import type { CounterMethod, OrderResponse, PaymentSource } from '../../api/generated';
import { i18n } from '../../i18n';
import { formatMoney } from '../../utils/currency';
import type { IconName } from '../ui';

/** Returns whether the standard price applies. A guest has no other way to pay with money. */
export function hasStandardPrice(order: OrderResponse): boolean {
  return order.paidBy ? order.paidBy === 'counter' : order.isGuest;
}

export function getDisplayedTotalCents(order: OrderResponse): number {
  return !order.paidBy && order.isGuest ? order.standardTotalCents : order.totalCents;
}

/** Formats `amountCents` as money, or as "1 visit" when a service card paid the order. */
export function formatOrderAmount(
  order: OrderResponse,
  amountCents = getDisplayedTotalCents(order),
): string {
  return order.paidBy === 'service_card'
    ? i18n.t('orders.visits', { count: 1 })
    : formatMoney(amountCents);
}

export function isPartlyRefunded({ status, refundedCents, totalCents }: OrderResponse): boolean {
  return (status === 'refunded' || refundedCents > 0) && refundedCents < totalCents;
}

/** Formats a partial refund as "€66.66 of €100.00 refunded". */
export function formatPartialRefund({ refundedCents, totalCents }: OrderResponse): string {
  return i18n.t('orders.partialRefund', {
    amount: formatMoney(refundedCents),
    total: formatMoney(totalCents),
  });
}

export function formatOrderStatus(order: OrderResponse): string {
  if (isPartlyRefunded(order)) return i18n.t('orders.status.partlyRefunded');
  return i18n.t(`orders.status.${order.isDeclined ? 'declined' : order.status}`);
}

/** Formats the contents as "Cut", "Cut + 2 more" or "Service card · 10 visits". */
export function formatOrderContents({ cardUses, lines }: OrderResponse): string {
  if (cardUses) return i18n.t('orders.cardVisits', { count: cardUses });
  const serviceName = lines[0]?.serviceName ?? '';
  const otherCount = lines.filter(({ kind }) => kind !== 'tip').length - 1;
  return otherCount > 0
    ? i18n.t('orders.moreServices', { serviceName, count: otherCount })
    : serviceName;
}

export const SOURCE_ICONS: Record<Exclude<PaymentSource, 'counter'> | CounterMethod, IconName> = {
  balance: 'wallet-outline',
  coupon_balance: 'pricetag-outline',
  service_card: 'albums-outline',
  cash: 'cash-outline',
  bank_card: 'card-outline',
};
