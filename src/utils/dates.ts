// Metro does not tree-shake, so each function is imported from its own module.
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '../i18n';

/** Formats an instant as "14:05" in the phone's time zone. */
export function formatTime(instant: string | number): string {
  return format(instant, 'HH:mm');
}

/** Formats an instant as "Today, 15:24", "8 Jan, 18:40" or "8 Jan 2025, 18:40". */
export function formatDateTime(instant: string | number): string {
  if (isToday(instant)) return i18n.t('common.todayAt', { time: formatTime(instant) });
  return format(instant, isThisYear(instant) ? 'd MMM, HH:mm' : 'd MMM yyyy, HH:mm');
}

/** Formats "2027-09-30" as "30 Sep 2027", or with the date-fns `pattern`. */
export function formatDate(isoDate: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(isoDate), pattern);
}

/** Formats a timestamp that carries the branch's UTC offset in that offset, not the phone's. */
export function formatBranchTime(isoTimestamp: string, pattern = 'HH:mm'): string {
  return formatDate(isoTimestamp.slice(0, 'yyyy-MM-ddTHH:mm'.length), pattern);
}

export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Formats 45 as "45 min", 120 as "2 h" and 90 as "1 h 30 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('common.duration.minutes', { minutes });
  if (minutes === 0) return i18n.t('common.duration.hours', { hours });
  return i18n.t('common.duration.hoursAndMinutes', { hours, minutes });
}

/** Formats 552 as "9:12". */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
