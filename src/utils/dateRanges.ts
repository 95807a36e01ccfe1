import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

import { formatDate, formatIsoDate } from './dates';

/** Inclusive branch days as 'yyyy-MM-dd'. An omitted bound leaves that end open. */
export interface DateRange {
  fromDate?: string;
  toDate?: string;
}

export type DateRangePreset = keyof ReturnType<typeof buildPresetRanges>;

/** A preset is kept by name, so that its range follows the current branch day. */
export type Period = DateRangePreset | Required<DateRange>;

export function getPeriodRange(period: Period, today: string): DateRange {
  return typeof period === 'string' ? buildPresetRanges(today)[period] : period;
}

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

/** Formats a range as "11 Jan 2027", "5 Jan – 11 Jan 2027" or "13 Dec 2026 – 11 Jan 2027". */
export function formatDateRange({ fromDate, toDate }: Required<DateRange>): string {
  if (fromDate === toDate) return formatDate(toDate);
  const isOneYear = formatDate(fromDate, 'yyyy') === formatDate(toDate, 'yyyy');
  return `${formatDate(fromDate, isOneYear ? 'd MMM' : undefined)} – ${formatDate(toDate)}`;
}

function getMonthStart(isoDate: string): string {
  return formatIsoDate(startOfMonth(parseISO(isoDate)));
}
