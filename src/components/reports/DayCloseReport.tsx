import { useTranslation } from 'react-i18next';

import { BreakdownCard } from './BreakdownCard';
import type { CashierTotals, DayCloseResponse } from '../../api/generated';
import { formatMoney } from '../../utils/currency';
import { formatDate } from '../../utils/dates';
import { MetricCard } from '../domain/MetricCard';
import { GroupHeading, InitialsCircle, ListRow, StatusMessage, Text } from '../ui';

export function DayCloseReport({ dayClose }: { dayClose: DayCloseResponse }) {
  const { t } = useTranslation();
  const { cashiers } = dayClose;

  if (cashiers.length === 0) {
    return (
      <StatusMessage
        icon="cash-outline"
        title={t('reports.dayClose.emptyTitle')}
        message={t('reports.dayClose.emptyMessage')}
      />
    );
  }
  return (
    <>
      <MetricCard
        label={t('reports.dayClose.cash')}
        value={formatMoney(dayClose.totalCents)}
        badge={formatDate(dayClose.day, 'EEE d MMM')}
      />
      {cashiers.length > 1 && <CashBreakdown totals={dayClose} />}
      <GroupHeading title={t('reports.dayClose.byCashier')} />
      {cashiers.map((cashier) => (
        <CashBreakdown
          key={String(cashier.staffId)}
          totals={cashier}
          cashierName={cashier.name ?? t('reports.operatorName')}
        />
      ))}
      <Text variant="secondary">{t('reports.dayClose.note')}</Text>
    </>
  );
}

function CashBreakdown({
  totals,
  cashierName,
}: {
  totals: CashierTotals | DayCloseResponse;
  cashierName?: string;
}) {
  const { t } = useTranslation();
  const metrics = [
    { label: t('reports.dayClose.payments'), cents: totals.paymentCents },
    { label: t('reports.cardSales'), cents: totals.cardSaleCents },
    { label: t('reports.dayClose.topups'), cents: totals.topupCents },
    { label: t('reports.dayClose.refunds'), cents: totals.refundCents },
  ];
  return (
    <BreakdownCard
      heading={
        cashierName !== undefined && (
          <ListRow leading={<InitialsCircle name={cashierName} />} title={cashierName} />
        )
      }
      metrics={metrics.filter((metric) => metric.cents !== 0)}
      total={{ label: t('reports.total'), cents: totals.totalCents }}
    />
  );
}
