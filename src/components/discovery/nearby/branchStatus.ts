import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { BranchStatusResponse } from '../../../api/generated';
import { i18n } from '../../../i18n';
import type { Tone } from '../../../theme';
import { formatBranchTime, formatDuration } from '../../../utils/dates';

/** Formats `status` as "Open until 20:00", "Opens 14:00" or "Opens Mon 09:00". */
export function formatOpeningStatus({
  isOpen,
  changesAt,
  localDate,
}: BranchStatusResponse): string {
  if (!changesAt) return i18n.t(`discovery.opening.${isOpen ? 'alwaysOpen' : 'closedThisWeek'}`);
  const changeDate = formatBranchTime(changesAt, 'yyyy-MM-dd');
  const dayCount = differenceInCalendarDays(parseISO(changeDate), parseISO(localDate));
  // A closing after midnight still belongs to today's opening.
  const showsWeekday = dayCount > (isOpen ? 1 : 0);
  const time = formatBranchTime(changesAt, showsWeekday ? 'EEE HH:mm' : 'HH:mm');
  return i18n.t(`discovery.opening.${isOpen ? 'openUntil' : 'opensAt'}`, { time });
}

/** Returns the wait that follows the queue badge's label, or null when there is none. */
export function formatShortWait(status: BranchStatusResponse): string | null {
  if (!status.isOpen || status.paused || !status.nextCallMin) return null;
  const duration = formatDuration(status.nextCallMin);
  return status.waitingCount > 0 ? duration : i18n.t('discovery.queue.freeIn', { duration });
}

export function getQueueBadge(status: BranchStatusResponse): { label: string; tone: Tone } {
  if (!status.isOpen) return { label: i18n.t('discovery.opening.closed'), tone: 'neutral' };
  if (status.paused) return { label: i18n.t('discovery.queue.paused'), tone: 'neutral' };
  if (status.waitingCount === 0) return { label: i18n.t('discovery.queue.empty'), tone: 'success' };
  return {
    label: i18n.t('discovery.queue.waiting', { count: status.waitingCount }),
    tone: 'warning',
  };
}
