import type { QueueEntryResponse, QueueStylistResponse } from '../../../api/generated';
import { i18n } from '../../../i18n';
import { formatBranchTime, formatDuration } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { isQualifiedForServices, formatServiceNames } from '../../../utils/tickets';

export const ELAPSED_TIME_REFRESH_MS = 15_000;

const WAIT_STEP_MIN = 5;

/** Names the services and the called stylist or, before the call, the preferred one. */
export function describeEntryServices(entry: QueueEntryResponse): string {
  const name = entry.calledStaffName ?? entry.preferredStaffName;
  const key = entry.calledStaffName ? 'stylist' : 'preferredStylist';
  return joinDetails(
    formatServiceNames(entry.services),
    name && i18n.t(`queueConsole.entry.${key}`, { name }),
  );
}

/** Returns the whole minutes that `entry` has spent in its current status. */
export function getElapsedMinutes(entry: QueueEntryResponse, now: number): number {
  return Math.max(0, Math.floor((now - Date.parse(entry.statusChangedAt)) / 60_000));
}

export function getRemainingMinutes(servingEntry: QueueEntryResponse, now: number): number {
  return Math.max(0, servingEntry.durationMin - getElapsedMinutes(servingEntry, now));
}

export function describeStylistActivity(
  stylist: QueueStylistResponse,
  entries: QueueEntryResponse[],
  now: number,
): string {
  const entry = entries.find(({ calledStaffId }) => calledStaffId === stylist.id);
  if (entry) {
    const hasPendingBreak = stylist.pendingBreakMin !== null;
    return joinDetails(
      describeVisit(entry, now),
      hasPendingBreak && i18n.t('queueConsole.activity.pendingBreak'),
    );
  }
  if (stylist.breakEndsAt) {
    return i18n.t('queueConsole.activity.onBreak', { time: formatBranchTime(stylist.breakEndsAt) });
  }
  if (stylist.categories.length === 0) return i18n.t('queueConsole.activity.frontDesk');
  return i18n.t(`queueConsole.activity.${stylist.isOnShift ? 'free' : 'offShift'}`);
}

/** Returns every colleague who can be named for `entry`, with those who do its services first. */
export function listColleagueOptions(
  entry: QueueEntryResponse,
  { stylists, entries }: { stylists: QueueStylistResponse[]; entries: QueueEntryResponse[] },
  now: number,
) {
  const options = stylists.map((stylist) => {
    const isQualified = isQualifiedForServices(stylist, entry.services);
    const detail = joinDetails(
      describeStylistActivity(stylist, entries, now),
      !isQualified && stylist.categories.length > 0 && i18n.t('queueConsole.activity.unqualified'),
    );
    return { stylist, isQualified, detail };
  });
  return options.sort((first, second) => Number(second.isQualified) - Number(first.isQualified));
}

export function describeArrivalWait(waitMin: number | null): string {
  if (waitMin === null) return i18n.t('queueConsole.arrivalWait.unknown');
  if (waitMin === 0) return i18n.t('queueConsole.arrivalWait.none');
  const duration = formatDuration(Math.ceil(waitMin / WAIT_STEP_MIN) * WAIT_STEP_MIN);
  return i18n.t('queueConsole.arrivalWait.duration', { duration });
}

function describeVisit(entry: QueueEntryResponse, now: number): string {
  const { number } = entry;
  if (entry.status === 'called') return i18n.t('queueConsole.activity.called', { number });
  const remainingMinutes = getRemainingMinutes(entry, now);
  return joinDetails(
    i18n.t('queueConsole.activity.serving', { number }),
    remainingMinutes > 0 &&
      i18n.t('queueConsole.activity.timeLeft', { duration: formatDuration(remainingMinutes) }),
  );
}
