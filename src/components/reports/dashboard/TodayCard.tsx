import { useTranslation } from 'react-i18next';

import type { DashboardResponse } from '../../../api/generated';
import { formatMoney } from '../../../utils/currency';
import { formatDate } from '../../../utils/dates';
import { formatOptionalDuration, formatSignedPercent } from '../../../utils/reportMetrics';
import { MetricCard } from '../../domain/MetricCard';

export function TodayCard({ dashboard }: { dashboard: DashboardResponse }) {
  const { t } = useTranslation();
  const { revenueChangePercent } = dashboard;
  const comparison =
    revenueChangePercent === null
      ? undefined
      : t('dashboard.comparison', {
          percent: formatSignedPercent(revenueChangePercent),
          weekday: formatDate(dashboard.day, 'EEEE'),
        });

  return (
    <MetricCard
      variant="gradient"
      label={t('dashboard.revenue')}
      value={formatMoney(dashboard.revenueCents)}
      badge={comparison}
      details={[
        { label: t('dashboard.visits'), value: String(dashboard.visitCount) },
        { label: t('dashboard.waiting'), value: String(dashboard.waitingCount) },
        {
          label: t('dashboard.averageWait'),
          value: formatOptionalDuration(dashboard.averageWaitMin),
        },
      ]}
    />
  );
}
