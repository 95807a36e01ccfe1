import { useTranslation } from 'react-i18next';

import type { HourlyTicketCount } from '../../api/generated';
import { joinDetails } from '../../utils/text';
import { BarChart } from '../charts/BarChart';
import { ChartCard } from '../charts/ChartCard';

/** `hours` must not be empty. */
export function BusiestHoursCard({ hours }: { hours: HourlyTicketCount[] }) {
  const { t } = useTranslation();
  const peak = hours.reduce((left, right) => (right.ticketCount > left.ticketCount ? right : left));
  const labelledHours = hours.filter((_, index) => index === 0 || index === hours.length - 1);

  return (
    <ChartCard title={t('reports.queue.busiestHour')} summary={formatHourRange(peak.hour)}>
      <BarChart
        label={t('reports.queue.chartLabel')}
        bars={hours.map(({ hour, ticketCount }) => ({
          value: ticketCount,
          description: joinDetails(
            formatHourRange(hour),
            t('reports.queue.joinedCount', { count: ticketCount }),
          ),
        }))}
        defaultIndex={hours.indexOf(peak)}
        minimumTickStep={1}
        axisLabels={labelledHours.map(({ hour }) => formatHour(hour))}
      />
    </ChartCard>
  );
}

function formatHourRange(hour: number): string {
  return `${formatHour(hour)}–${formatHour((hour + 1) % 24)}`;
}

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}
