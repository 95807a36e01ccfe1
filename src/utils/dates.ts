// Metro does not tree-shake, so each function is imported from its own module.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '../i18n';

/** Formats an instant as "14:05" in the phone's time zone. */
export function formatTime(instant: string | number): string {
  return format(instant, 'HH:mm');
}

/**
 * Formats an instant as "Today, 15:24", "8 Jan, 18:40" or "8 Jan 2025, 18:40".
 *
 * A salon's screens pass the branch's `timeZone`. It defaults to the phone's.
 */
export function formatDateTime(instant: string | number, timeZone?: string): string {
  const time = convertToWallClock(new Date(instant), timeZone);
  const now = convertToWallClock(new Date(), timeZone);
  if (isSameDay(time, now)) return i18n.t('common.todayAt', { time: format(time, 'HH:mm') });
  return format(time, isSameYear(time, now) ? 'd MMM, HH:mm' : 'd MMM yyyy, HH:mm');
}

/** Returns a `Date` whose local fields are those that `instant` has in `timeZone`. */
function convertToWallClock(instant: Date, timeZone: string | undefined): Date {
  if (!timeZone) return instant;
  try {
    const parts = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    }).formatToParts(instant);
    const getPart = (type: string) => Number(parts.find((part) => part.type === type)?.value);
    const monthIndex = getPart('month') - 1;
    return new Date(
      getPart('year'),
      monthIndex,
      getPart('day'),
      getPart('hour'),
      getPart('minute'),
    );
  } catch {
    // Hermes on iOS rejects some valid zone names. The phone is usually in the branch's zone.
    return instant;
  }
}

/** Formats "2027-09-30" as "30 Sep 2027", or with the date-fns `pattern`. */
export function formatDate(isoDate: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(isoDate), pattern);
}

/** Formats a timestamp that carries the branch's UTC offset in that offset, not the phone's. */
export function formatBranchTime(isoTimestamp: string, pattern = 'HH:mm'): string {
  return formatDate(isoTimestamp.slice(0, 'yyyy-MM-ddTHH:mm'.length), pattern);
}

/** Formats an instant as "9 Jan 2027, 16:48" in `timeZone`. */
export function formatFullDateTime(instant: string, timeZone: string): string {
  return format(convertToWallClock(new Date(instant), timeZone), 'd MMM yyyy, HH:mm');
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

/** Formats a past instant as "today", "yesterday", "6 weeks ago" or "2 years ago". */
export function formatTimeAgo(instant: string): string {
  const dayCount = differenceInCalendarDays(new Date(), new Date(instant));
  if (dayCount < 2) return i18n.t(dayCount < 1 ? 'common.ago.today' : 'common.ago.yesterday');
  if (dayCount < 14) return i18n.t('common.ago.days', { count: dayCount });
  if (dayCount < 70) return i18n.t('common.ago.weeks', { count: Math.floor(dayCount / 7) });
  if (dayCount < 730) return i18n.t('common.ago.months', { count: Math.floor(dayCount / 30.4) });
  return i18n.t('common.ago.years', { count: Math.floor(dayCount / 365) });
}

/** Formats 552 as "9:12". */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
