/** The text of a receipt, which the screen and the printed page share. */
import type { OrderLineResponse, OrderResponse } from '../../../api/generated';
import { i18n } from '../../../i18n';
import { formatMoney } from '../../../utils/currency';
import { formatDate, formatFullDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { formatOrderAmount, getDisplayedTotalCents, hasStandardPrice } from '../orderLabels';

export interface ReceiptRow {
  variant: 'line' | 'deduction' | 'total' | 'note';
  label: string;
  detail?: string;
  value: string;
}

/** Formats "Receipt 1042 · 9 Jan 2027, 16:48" in the branch's time zone. */
export function formatReceiptReference({
  receiptNumber,
  paidAt,
  createdAt,
  timeZone,
}: OrderResponse): string {
  return joinDetails(
    receiptNumber !== null && i18n.t('orders.receipt.number', { number: receiptNumber }),
    formatFullDateTime(paidAt ?? createdAt, timeZone),
  );
}

export function formatPaymentCaption({
  paidBy,
  counterMethod,
  status,
  isGuest,
}: OrderResponse): string {
  if (paidBy) return i18n.t(`orders.paidBy.${counterMethod ?? paidBy}`);
  if (status === 'cancelled') return i18n.t('orders.receipt.notCharged');
  return i18n.t(isGuest ? 'orders.receipt.awaitingCounter' : 'orders.receipt.awaitingPhone');
}

export function listLineRows(order: OrderResponse): ReceiptRow[] {
  const tipLine = order.lines.find(({ kind }) => kind === 'tip');
  const rows = order.lines
    .filter((line) => line !== tipLine)
    .map((line) => buildLineRow(order, line));
  const [firstLine] = order.lines;
  if (order.couponTitle) {
    rows.push({
      variant: 'deduction',
      label: i18n.t('orders.shortSource.coupon_balance'),
      detail: order.couponTitle,
      value: formatMoney(-order.discountCents),
    });
  }
  if (order.paidBy === 'service_card' && firstLine) {
    const label = i18n.t('orders.cardVisits', { count: 1 });
    rows.push({ variant: 'deduction', label, value: formatMoney(-firstLine.memberPriceCents) });
  }
  if (tipLine) rows.push(buildLineRow(order, tipLine));
  return rows;
}

function buildLineRow(order: OrderResponse, line: OrderLineResponse): ReceiptRow {
  const { cardUses, cardExpiresAt } = order;
  const value = formatMoney(hasStandardPrice(order) ? line.priceCents : line.memberPriceCents);
  if (cardUses) {
    const validity = cardExpiresAt
      ? i18n.t('serviceCards.validUntil', { date: formatDate(cardExpiresAt) })
      : i18n.t('serviceCards.noExpiry');
    const label = i18n.t('orders.cardVisits', { count: cardUses });
    return { variant: 'line', label, detail: joinDetails(line.serviceName, validity), value };
  }
  const detail = joinDetails(
    line.kind === 'product' ? i18n.t('orders.receipt.product') : line.staffName,
    line.visitorName && i18n.t('orders.forVisitor', { name: line.visitorName }),
    line.priceReason,
    line.refundedCents !== null && order.status === 'paid' && i18n.t('orders.receipt.lineRefunded'),
  );
  const label = line.kind === 'tip' ? i18n.t('orders.tip.title') : line.serviceName;
  return { variant: 'line', label, detail, value };
}

export function listTotalRows(order: OrderResponse): ReceiptRow[] {
  const { taxRateBasisPoints, taxNumber, cardUsesLeft } = order;
  const rows: ReceiptRow[] = [
    {
      variant: 'total',
      label: i18n.t('orders.total'),
      value: formatMoney(getDisplayedTotalCents(order)),
    },
  ];
  if (taxRateBasisPoints !== null) {
    const label = i18n.t('orders.receipt.includedTax', { percent: taxRateBasisPoints / 100 });
    rows.push({ variant: 'note', label, value: formatMoney(order.taxCents) });
  }
  if (taxNumber)
    rows.push({ variant: 'note', label: i18n.t('orders.receipt.taxNumber'), value: taxNumber });
  if (order.status === 'paid' && cardUsesLeft !== null) {
    const value = i18n.t('orders.visits', { count: cardUsesLeft });
    rows.push({ variant: 'note', label: i18n.t('orders.receipt.usesLeft'), value });
  }
  return rows;
}

export function listRefundRows(order: OrderResponse): ReceiptRow[] {
  return order.refunds.flatMap(
    ({ completedAt, amountCents, counterMethod, reason }): ReceiptRow[] => {
      if (!completedAt || !order.paidBy) return [];
      return [
        {
          variant: 'line',
          label: i18n.t('orders.receipt.refund'),
          detail: reason,
          value: formatOrderAmount(order, -amountCents),
        },
        {
          variant: 'note',
          label: i18n.t(`orders.refundedTo.${counterMethod ?? order.paidBy}`),
          value: formatFullDateTime(completedAt, order.timeZone),
        },
      ];
    },
  );
}
