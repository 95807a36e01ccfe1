import type { QueueEntryResponse, QueueStylistResponse } from '../../../api/generated';
import { i18n } from '../../../i18n';
import { formatDuration } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

export const ELAPSED_TIME_REFRESH_MS = 15_000;

export function formatEntryName({ displayName, isGuest }: QueueEntryResponse): string {
  return isGuest ? i18n.t('queueConsole.entry.guestName', { name: displayName }) : displayName;
}

/** Names the service and the called stylist or, before the call, the preferred one. */
export function describeEntryService(entry: QueueEntryResponse): string {
  const name = entry.calledStaffName ?? entry.preferredStaffName;
  const key = entry.calledStaffName ? 'stylist' : 'preferredStylist';
  return joinDetails(entry.serviceName, name && i18n.t(`queueConsole.entry.${key}`, { name }));
}

/** Returns the whole minutes that `entry` has spent in its current status. */
export function getElapsedMinutes(entry: QueueEntryResponse, now: number): number {
  return Math.max(0, Math.floor((now - Date.parse(entry.statusChangedAt)) / 60_000));
}

export function describeStylistActivity(
  stylist: QueueStylistResponse,
  entries: QueueEntryResponse[],
  now: number,
): string {
  const entry = entries.find(({ calledStaffId }) => calledStaffId === stylist.id);
  if (!entry) return i18n.t(`queueConsole.activity.${stylist.isOnShift ? 'free' : 'offShift'}`);

  const { number } = entry;
  if (entry.status === 'called') return i18n.t('queueConsole.activity.called', { number });
  const remainingMinutes = entry.durationMin - getElapsedMinutes(entry, now);
  return joinDetails(
    i18n.t('queueConsole.activity.serving', { number }),
    remainingMinutes > 0 &&
      i18n.t('queueConsole.activity.timeLeft', { duration: formatDuration(remainingMinutes) }),
  );
}
