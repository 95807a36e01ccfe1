import { useTranslation } from 'react-i18next';

import type { DashboardResponse } from '../../../api/generated';
import { formatMoney } from '../../../utils/currency';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { BarChart } from '../../charts/BarChart';
import { ChartCard } from '../../charts/ChartCard';

// In whole currency units, as are the bars' values.
const MINIMUM_TICK_STEP = 50;

export function RevenueChartCard({ dashboard }: { dashboard: DashboardResponse }) {
  const { t } = useTranslation();
  const days = dashboard.dailyRevenue;
  const lastIndex = days.length - 1;
  const labelledDays = days.filter(
    (_, index) => index === 0 || index === Math.floor(lastIndex / 2),
  );

  return (
    <ChartCard
      title={t('dashboard.chart.title')}
      summary={formatMoney(dashboard.periodRevenueCents)}
    >
      <BarChart
        label={t('dashboard.chart.label')}
        bars={days.map(({ date, revenueCents }) => ({
          value: revenueCents / 100,
          description: joinDetails(formatDate(date, 'EEEE d MMM'), formatMoney(revenueCents)),
        }))}
        defaultIndex={lastIndex}
        minimumTickStep={MINIMUM_TICK_STEP}
        axisLabels={[
          ...labelledDays.map(({ date }) => formatDate(date, 'd MMM')),
          t('reports.period.today'),
        ]}
      />
    </ChartCard>
  );
}
