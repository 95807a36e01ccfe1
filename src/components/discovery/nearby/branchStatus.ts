import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { BranchStatusResponse, NearbySalonResponse } from '../../../api/generated';
import { i18n } from '../../../i18n';
import type { Tone } from '../../../theme';
import { formatBranchTime, formatDuration } from '../../../utils/dates';
import { formatDistance } from '../../../utils/geography';
import { joinDetails } from '../../../utils/text';

export interface StatusBadge {
  label: string;
  tone: Tone;
}

export function isAcceptingJoins({ isOpen, paused }: BranchStatusResponse): boolean {
  return isOpen && !paused;
}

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

export function formatDistanceAndOpening({ distanceMeters, status }: NearbySalonResponse): string {
  const distance = distanceMeters !== null && formatDistance(distanceMeters);
  return joinDetails(distance, formatOpeningStatus(status));
}

/** Returns the wait that follows the queue badge's label, or null when there is none. */
export function formatShortWait(status: BranchStatusResponse): string | null {
  if (!isAcceptingJoins(status) || !status.nextCallMin) return null;
  const duration = formatDuration(status.nextCallMin);
  return status.waitingCount > 0 ? duration : i18n.t('discovery.queue.freeIn', { duration });
}

export function getQueueBadge(status: BranchStatusResponse): StatusBadge {
  if (!status.isOpen) return { label: i18n.t('discovery.opening.closed'), tone: 'neutral' };
  if (status.paused) return { label: i18n.t('discovery.queue.paused'), tone: 'neutral' };
  if (status.waitingCount === 0) return { label: i18n.t('discovery.queue.empty'), tone: 'success' };
  return {
    label: i18n.t('discovery.queue.waiting', { count: status.waitingCount }),
    tone: 'warning',
  };
}

/** Returns the wait of a customer who joins now, or the queue badge when there is no estimate. */
export function getWaitBadge(status: BranchStatusResponse): StatusBadge {
  const { nextCallMin, waitingCount } = status;
  if (!isAcceptingJoins(status) || nextCallMin === null) return getQueueBadge(status);
  if (nextCallMin > 0) return { label: formatDuration(nextCallMin), tone: 'warning' };
  return { label: i18n.t(`discovery.queue.${waitingCount ? 'noWait' : 'empty'}`), tone: 'success' };
}
