import { useTranslation } from 'react-i18next';

import type { RevenueReportResponse } from '../../api/generated';
import { MetricCard } from '../../components/domain/MetricCard';
import { FilteredReportScreen } from '../../components/reports/FilteredReportScreen';
import { RevenueMetricsList } from '../../components/reports/RevenueMetricsList';
import { useReportFilters } from '../../components/reports/useReportFilters';
import { StatusMessage, Text } from '../../components/ui';
import { useRevenueReport } from '../../hooks/queries/reports';
import { formatMoney } from '../../utils/currency';
import { formatDateRange } from '../../utils/dateRanges';
import { formatCount } from '../../utils/reportMetrics';

export function RevenueReportScreen() {
  const { t } = useTranslation();
  const filters = useReportFilters();
  const reportQuery = useRevenueReport(filters.params);

  return (
    <FilteredReportScreen title={t('reports.revenue.title')} filters={filters} query={reportQuery}>
      {(report) => (
        <>
          <MetricCard
            label={t('reports.revenue.title')}
            value={formatMoney(report.revenueCents)}
            badge={formatDateRange(filters.params)}
            details={[
              { label: t('dashboard.visits'), value: formatCount(report.visitCount) },
              { label: t('reports.revenue.refunded'), value: formatMoney(report.refundedCents) },
            ]}
          />
          <RevenueBreakdown report={report} />
        </>
      )}
    </FilteredReportScreen>
  );
}

function RevenueBreakdown({ report }: { report: RevenueReportResponse }) {
  const { t } = useTranslation();
  const { services, stylists, cardSaleCents } = report;

  if (services.length === 0 && stylists.length === 0 && cardSaleCents === 0) {
    return (
      <StatusMessage
        icon="trending-up-outline"
        title={t('reports.revenue.emptyTitle')}
        message={t('reports.period.tryLonger')}
      />
    );
  }
  return (
    <>
      <RevenueMetricsList
        title={t('reports.revenue.byService')}
        rows={services}
        cardSaleCents={cardSaleCents}
      />
      <RevenueMetricsList
        title={t('reports.revenue.byStylist')}
        rows={stylists}
        cardSaleCents={cardSaleCents}
      />
      <Text variant="secondary">{t('reports.revenue.note')}</Text>
    </>
  );
}
