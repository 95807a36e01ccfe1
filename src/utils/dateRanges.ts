import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

import { formatDate, formatIsoDate } from './dates';

const BRANCH_DAY_START_HOUR = 4;

/** Inclusive branch days as 'yyyy-MM-dd'. An omitted bound leaves that end open. */
export interface DateRange {
  fromDate?: string;
  toDate?: string;
}

export type DateRangePreset = keyof ReturnType<typeof buildPresetRanges>;

export function buildPresetRanges(today: string) {
  const yesterday = shiftDate(today, -1);
  const lastMonthEnd = shiftDate(getMonthStart(today), -1);
  return {
    allTime: {},
    today: { fromDate: today, toDate: today },
    yesterday: { fromDate: yesterday, toDate: yesterday },
    last7Days: { fromDate: shiftDate(today, -6), toDate: today },
    last30Days: { fromDate: shiftDate(today, -29), toDate: today },
    thisMonth: { fromDate: getMonthStart(today), toDate: today },
    lastMonth: { fromDate: getMonthStart(lastMonthEnd), toDate: lastMonthEnd },
  } satisfies Record<string, DateRange>;
}

export function shiftDate(isoDate: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(isoDate), dayCount));
}

/** Returns the branch day at `instant` in `timeZone`, which defaults to the phone's. */
export function getBranchDay(instant: number, timeZone?: string): string {
  const { date, hour } = getLocalTime(instant, timeZone);
  return shiftDate(formatIsoDate(date), hour < BRANCH_DAY_START_HOUR ? -1 : 0);
}

/** Formats a range as "11 Jan 2027" or "13 Dec – 11 Jan 2027". */
export function formatDateRange({ fromDate, toDate }: Required<DateRange>): string {
  return fromDate === toDate
    ? formatDate(toDate)
    : `${formatDate(fromDate, 'd MMM')} – ${formatDate(toDate)}`;
}

function getMonthStart(isoDate: string): string {
  return formatIsoDate(startOfMonth(parseISO(isoDate)));
}

function getLocalTime(instant: number, timeZone?: string): { date: Date; hour: number } {
  try {
    const parts = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      hourCycle: 'h23',
    }).formatToParts(instant);
    const getPart = (type: string) => Number(parts.find((part) => part.type === type)?.value);
    return {
      date: new Date(getPart('year'), getPart('month') - 1, getPart('day')),
      hour: getPart('hour'),
    };
  } catch {
    // Hermes on iOS rejects some valid zone names. The phone is usually in the branch's zone.
    const date = new Date(instant);
    return { date, hour: date.getHours() };
  }
}
