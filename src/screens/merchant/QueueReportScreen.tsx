import { useTranslation } from 'react-i18next';

import type { QueueReportResponse } from '../../api/generated';
import { MetricCard } from '../../components/domain/MetricCard';
import { BusiestHoursCard } from '../../components/reports/BusiestHoursCard';
import { FilteredReportScreen } from '../../components/reports/FilteredReportScreen';
import { useReportFilters } from '../../components/reports/useReportFilters';
import { ListRow, RowGroup, StatusMessage, Text } from '../../components/ui';
import { useQueueReport } from '../../hooks/queries/reports';
import { formatDateRange } from '../../utils/dateRanges';
import {
  formatCount,
  formatOptionalDuration,
  formatOptionalPercent,
} from '../../utils/reportMetrics';

export function QueueReportScreen() {
  const { t } = useTranslation();
  const filters = useReportFilters();
  const reportQuery = useQueueReport(filters.params);

  return (
    <FilteredReportScreen title={t('reports.queue.title')} filters={filters} query={reportQuery}>
      {(report) =>
        report.ticketCount === 0 ? (
          <StatusMessage
            illustration="queue"
            title={t('reports.queue.emptyTitle')}
            message={t('reports.period.emptyHint')}
          />
        ) : (
          <QueueMetrics report={report} periodLabel={formatDateRange(filters.params)} />
        )
      }
    </FilteredReportScreen>
  );
}

function QueueMetrics({
  report,
  periodLabel,
}: {
  report: QueueReportResponse;
  periodLabel: string;
}) {
  const { t } = useTranslation();
  return (
    <>
      <MetricCard
        label={t('dashboard.averageWait')}
        value={formatOptionalDuration(report.averageWaitMin)}
        badge={periodLabel}
        details={[
          { label: t('reports.queue.joined'), value: formatCount(report.ticketCount) },
          { label: t('reports.queue.served'), value: formatCount(report.servedCount) },
        ]}
      />
      <RowGroup>
        <ListRow
          icon="checkmark-done-outline"
          title={t('reports.queue.withinWindow')}
          subtitle={t('reports.queue.withinWindowHint')}
          trailing={
            <Text variant="title">{formatOptionalPercent(report.withinWindowPercent)}</Text>
          }
        />
        <ListRow
          icon="walk-outline"
          title={t('reports.queue.noShows')}
          subtitle={t('reports.queue.noShowsHint')}
          trailing={<Text variant="title">{formatOptionalPercent(report.noShowPercent)}</Text>}
        />
      </RowGroup>
      <BusiestHoursCard hours={report.hours} />
    </>
  );
}
