import { useTranslation } from 'react-i18next';

import type { RevenueReportResponse } from '../../api/generated';
import { MetricCard } from '../../components/domain/MetricCard';
import { ExportButton } from '../../components/reports/ExportButton';
import { FilteredReportScreen } from '../../components/reports/FilteredReportScreen';
import { RevenueMetricsList } from '../../components/reports/RevenueMetricsList';
import { StylistMetricsList } from '../../components/reports/StylistMetrics';
import { useReportFilters } from '../../components/reports/useReportFilters';
import { StatusMessage, Text } from '../../components/ui';
import { useExportRequests } from '../../hooks/queries/exports';
import { useRevenueReport } from '../../hooks/queries/reports';
import { formatMoney } from '../../utils/currency';
import { formatDateRange } from '../../utils/dateRanges';
import { formatCount } from '../../utils/reportMetrics';

export function RevenueReportScreen() {
  const { t } = useTranslation();
  const filters = useReportFilters();
  const exportRequest = useExportRequests().orderLines(filters.params);
  const reportQuery = useRevenueReport(filters.params);

  return (
    <FilteredReportScreen
      title={t('reports.revenue.title')}
      headerAction={<ExportButton request={exportRequest} />}
      filters={filters}
      query={reportQuery}
    >
      {(report) => (
        <>
          <MetricCard
            label={t('reports.revenue.title')}
            value={formatMoney(report.revenueCents)}
            badge={formatDateRange(filters.params)}
            details={[
              { label: t('dashboard.visits'), value: formatCount(report.visitCount) },
              { label: t('reports.revenue.refunded'), value: formatMoney(report.refundedCents) },
              { label: t('reports.revenue.tips'), value: formatMoney(report.tipCents) },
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
  const { services, products, stylists, cardSaleCents } = report;

  if (services.length === 0 && stylists.length === 0 && cardSaleCents === 0) {
    return (
      <StatusMessage
        illustration="chart"
        title={t('reports.revenue.emptyTitle')}
        message={t('reports.period.emptyHint')}
      />
    );
  }
  return (
    <>
      <StylistMetricsList stylists={stylists} />
      <RevenueMetricsList
        title={t('reports.revenue.byService')}
        rows={services}
        cardSaleCents={cardSaleCents}
      />
      <RevenueMetricsList title={t('reports.revenue.byProduct')} rows={products} />
      <Text variant="secondary">{t('reports.revenue.note')}</Text>
    </>
  );
}
