import { i18n } from '../i18n';
import { formatBranchTime, formatCountdown } from './dates';

/** Formats a window as "14:30–14:45", in the branch's time. */
export function formatCallWindow({ start, end }: { start: string; end: string }): string {
  return `${formatBranchTime(start)}–${formatBranchTime(end)}`;
}

export function getCalledStylistName(ticket: { calledStaffName: string | null }): string {
  return ticket.calledStaffName || i18n.t('ticket.unnamedStylist');
}

/** Formats a clip's duration as "0:06". */
export function formatClipDuration(durationMs: number): string {
  return formatCountdown(Math.round(durationMs / 1_000));
}

export function formatServiceNames(services: { name: string }[]): string {
  return services.map(({ name }) => name).join(', ');
}

/** Returns whether `stylist.categories` includes the category of each of `services`. */
export function isQualifiedForServices(
  stylist: { categories: string[] },
  services: { category: string }[],
): boolean {
  return services.every(({ category }) => stylist.categories.includes(category));
}
