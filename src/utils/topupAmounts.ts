/** Top-up amounts, in whole currency units. */
import { formatMoney } from './currency';
import { MAX_TOPUP_CENTS, MIN_TOPUP_CENTS } from '../config/generatedLimits';

export const MIN_TOPUP_AMOUNT = MIN_TOPUP_CENTS / 100;
export const MAX_TOPUP_AMOUNT = MAX_TOPUP_CENTS / 100;
export const PRESET_TOPUP_AMOUNTS = [20, 50, 100, 200, 500, 1000];

const DEFAULT_TOPUP_AMOUNT = 100;

/** Returns the valid amount that is closest to covering `minimumCents`. */
export function getInitialTopupAmount(minimumCents?: number): number {
  if (!minimumCents) return DEFAULT_TOPUP_AMOUNT;
  return Math.min(Math.max(Math.ceil(minimumCents / 100), MIN_TOPUP_AMOUNT), MAX_TOPUP_AMOUNT);
}

/** Formats 1000 as "€1,000". */
export function formatWholeAmount(amount: number): string {
  return formatMoney(amount * 100).replace('.00', '');
}
