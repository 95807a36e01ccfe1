import { format } from 'date-fns/format';
import { setISODay } from 'date-fns/setISODay';

import type { OpeningHoursInterval } from '../api/generated';
import { i18n } from '../i18n';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function formatWeekday(weekday: number): string {
  return format(setISODay(new Date(), weekday), 'EEEE');
}

export function getDayIntervals(
  hours: readonly OpeningHoursInterval[],
  weekday: number,
): OpeningHoursInterval[] {
  return hours.filter((interval) => interval.weekday === weekday);
}

export function formatInterval({ opensAt, closesAt }: OpeningHoursInterval): string {
  const isAllDay = opensAt === '00:00' && closesAt === '00:00';
  return isAllDay ? i18n.t('branches.hours.allDay') : `${opensAt}–${closesAt}`;
}

/** Formats one day as "09:00–12:00, 14:00–19:00", "Open 24 hours" or "Closed". */
export function formatDayHours(
  hours: readonly OpeningHoursInterval[],
  weekday: number,
  separator = ', ',
): string {
  const intervals = getDayIntervals(hours, weekday).map(formatInterval).sort();
  return intervals.join(separator) || i18n.t('branches.hours.closed');
}
