/** Calendar months in the phone's time zone, written as "2027-01". */
import { addMonths } from 'date-fns/addMonths';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatDate } from './dates';

/** Returns every month from that of `latestInstant` back to that of `earliestInstant`. */
export function listMonths(latestInstant: number, earliestInstant: number): string[] {
  return eachMonthOfInterval({ start: latestInstant, end: earliestInstant }).map((date) =>
    format(date, 'yyyy-MM'),
  );
}

/** Returns ISO 8601 instants. `end` is exclusive. */
export function getMonthBounds(month: string): { start: string; end: string } {
  const start = parseISO(month);
  return { start: start.toISOString(), end: addMonths(start, 1).toISOString() };
}

export function formatMonth(month: string): string {
  return formatDate(month, 'MMMM yyyy');
}
