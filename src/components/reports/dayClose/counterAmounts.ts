import type { CounterTotals } from '../../../api/generated';
import { i18n } from '../../../i18n';

/** Returns the amounts that add up to `totals.totalCents`. Card sales are omitted at 0. */
export function listCounterAmounts(totals: CounterTotals): { label: string; cents: number }[] {
  const cardSales = { label: i18n.t('reports.cardSales'), cents: totals.cardSaleCents };
  return [
    { label: i18n.t('reports.dayClose.payments'), cents: totals.paymentCents },
    ...(cardSales.cents === 0 ? [] : [cardSales]),
    { label: i18n.t('reports.dayClose.topups'), cents: totals.topupCents },
    { label: i18n.t('reports.dayClose.refunds'), cents: totals.refundCents },
  ];
}
