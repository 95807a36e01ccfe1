import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { type DateRange, shiftDate } from './dateRanges';
import { formatDate, formatIsoDate } from './dates';

/** Consecutive closed dates. */
export type Closure = Required<DateRange>;

export function countClosureDays({ fromDate, toDate }: Closure): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate)) + 1;
}

export function formatClosure({ fromDate, toDate }: Closure): string {
  const toDateText = formatDate(toDate, 'EEE d MMM yyyy');
  return fromDate === toDate ? toDateText : `${formatDate(fromDate, 'EEE d MMM')} – ${toDateText}`;
}

/** Groups the sorted `closedDates` into runs of consecutive days. */
export function groupClosedDates(closedDates: readonly string[]): Closure[] {
  const closures: Closure[] = [];
  for (const day of closedDates) {
    const previous = closures.at(-1);
    if (previous && shiftDate(previous.toDate, 1) === day) previous.toDate = day;
    else closures.push({ fromDate: day, toDate: day });
  }
  return closures;
}

export function addClosure(closedDates: readonly string[], closure: Closure): string[] {
  const days = Array.from({ length: countClosureDays(closure) }, (_, index) =>
    shiftDate(closure.fromDate, index),
  );
  return [...new Set([...closedDates, ...days])].sort();
}

export function removeClosure(closedDates: readonly string[], closure: Closure): string[] {
  return closedDates.filter((day) => day < closure.fromDate || day > closure.toDate);
}

/** Keeps yesterday, which may still be the current date in the branch's time zone. */
export function removePastDates(closedDates: readonly string[]): string[] {
  const yesterday = shiftDate(formatIsoDate(new Date()), -1);
  return closedDates.filter((day) => day >= yesterday);
}
