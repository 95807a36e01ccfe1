import { useTranslation } from 'react-i18next';

import type { RevenueReportResponse } from '../../api/generated';
import { FigureCard } from '../../components/reports/FigureCard';
import { FilteredReportScreen } from '../../components/reports/FilteredReportScreen';
import { RevenueShareList } from '../../components/reports/RevenueShareList';
import { StatusMessage, Text } from '../../components/ui';
import { useRevenueReport } from '../../hooks/reports';
import { useReportFilters } from '../../hooks/useReportFilters';
import { formatMoney } from '../../utils/currency';
import { formatDateRange } from '../../utils/dateRanges';
import { formatCount } from '../../utils/reportFigures';

export function RevenueReportScreen() {
  const { t } = useTranslation();
  const filters = useReportFilters();
  const reportQuery = useRevenueReport(filters.params);

  return (
    <FilteredReportScreen title={t('reports.revenue.title')} filters={filters} query={reportQuery}>
      {(report) => (
        <>
          <FigureCard
            label={t('reports.revenue.title')}
            value={formatMoney(report.revenueCents)}
            badge={formatDateRange(filters.params)}
            details={[
              { label: t('dashboard.visits'), value: formatCount(report.visitCount) },
              { label: t('reports.revenue.refunded'), value: formatMoney(report.refundedCents) },
            ]}
          />
          <RevenueShares report={report} />
        </>
      )}
    </FilteredReportScreen>
  );
}

function RevenueShares({ report }: { report: RevenueReportResponse }) {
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
      <RevenueShareList
        title={t('reports.revenue.byService')}
        shares={services}
        cardSaleCents={cardSaleCents}
      />
      <RevenueShareList
        title={t('reports.revenue.byStylist')}
        shares={stylists}
        cardSaleCents={cardSaleCents}
      />
      <Text variant="secondary">{t('reports.revenue.note')}</Text>
    </>
  );
}
