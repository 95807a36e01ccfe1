import { useTranslation } from 'react-i18next';

import { MetricCard, ReportSkeleton } from '../../components/domain/MetricCard';
import { DateRangeFilter } from '../../components/forms/DateRangeFilter';
import { OwnMetricsCard } from '../../components/reports/StylistMetrics';
import { useBoundedPeriod } from '../../components/reports/useReportFilters';
import { QueryContent } from '../../components/states/QueryContent';
import { Screen, StackHeader, Text } from '../../components/ui';
import { useOwnMetrics } from '../../hooks/queries/reports';
import { formatMoney } from '../../utils/currency';
import { formatDateRange } from '../../utils/dateRanges';

export function OwnMetricsScreen() {
  const { t } = useTranslation();
  const { range, filterProps } = useBoundedPeriod();
  const metricsQuery = useOwnMetrics(range);

  return (
    <Screen
      header={<StackHeader title={t('reports.ownMetrics.title')} />}
      onRefresh={metricsQuery.refetch}
    >
      <DateRangeFilter {...filterProps} />
      <QueryContent query={metricsQuery} skeleton={<ReportSkeleton />}>
        {(metrics) => (
          <>
            <MetricCard
              label={t('reports.ownMetrics.revenue')}
              value={formatMoney(metrics.revenueCents)}
              caption={t('reports.ownMetrics.revenueCaption')}
              badge={formatDateRange(range)}
            />
            <OwnMetricsCard metrics={metrics} />
            <Text variant="secondary">{t('reports.ownMetrics.note')}</Text>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
