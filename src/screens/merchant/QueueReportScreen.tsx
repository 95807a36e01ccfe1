import { useTranslation } from 'react-i18next';

import type { QueueReportResponse } from '../../api/generated';
import { BusiestHoursCard } from '../../components/reports/BusiestHoursCard';
import { FigureCard } from '../../components/reports/FigureCard';
import { FilteredReportScreen } from '../../components/reports/FilteredReportScreen';
import { ListRow, RowGroup, StatusMessage, Text } from '../../components/ui';
import { useQueueReport } from '../../hooks/reports';
import { useReportFilters } from '../../hooks/useReportFilters';
import { formatDateRange } from '../../utils/dateRanges';
import {
  formatCount,
  formatOptionalDuration,
  formatOptionalPercent,
} from '../../utils/reportFigures';

export function QueueReportScreen() {
  const { t } = useTranslation();
  const filters = useReportFilters();
  const reportQuery = useQueueReport(filters.params);

  return (
    <FilteredReportScreen title={t('reports.queue.title')} filters={filters} query={reportQuery}>
      {(report) =>
        report.ticketCount === 0 ? (
          <StatusMessage
            icon="time-outline"
            title={t('reports.queue.emptyTitle')}
            message={t('reports.period.tryLonger')}
          />
        ) : (
          <QueueFigures report={report} periodLabel={formatDateRange(filters.params)} />
        )
      }
    </FilteredReportScreen>
  );
}

function QueueFigures({
  report,
  periodLabel,
}: {
  report: QueueReportResponse;
  periodLabel: string;
}) {
  const { t } = useTranslation();
  return (
    <>
      <FigureCard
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
