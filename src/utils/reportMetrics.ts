import { formatDuration } from './dates';

const NO_DATA = '–';

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

export function formatOptionalDuration(minutes: number | null): string {
  return minutes === null ? NO_DATA : formatDuration(minutes);
}

export function formatOptionalPercent(percent: number | null): string {
  return percent === null ? NO_DATA : `${percent}%`;
}

export function formatSignedPercent(percent: number): string {
  return `${percent < 0 ? '−' : '+'}${Math.abs(percent)}%`;
}

/** Names the sign of a salon's `owedCents`, from the salon's side. */
export function getSettlementSide(owedCents: number): 'creditor' | 'debtor' | 'settled' {
  if (owedCents === 0) return 'settled';
  return owedCents > 0 ? 'creditor' : 'debtor';
}
