import { useState } from 'react';

import { listDistinctStylists, type Stylist } from './stylists';
import { i18n } from '../../i18n';
import { formatMoney } from '../../utils/currency';
import { amountCentsSchema } from '../../utils/fieldSchemas';

export type Tip = ReturnType<typeof useTip>;

const PRESET_PERCENTAGES = [5, 10, 15];

/** Holds an optional tip of at most `maxCents` on `totalCents`, for a stylist of `lines`. */
export function useTip(lines: Stylist[], totalCents: number, maxCents = totalCents) {
  // A `percentage` of null selects `amountText`.
  const [percentage, setPercentage] = useState<number | null>(0);
  const [amountText, setAmountText] = useState('');
  const [chosenStaffId, setStaffId] = useState<string>();

  const stylists = maxCents > 0 ? listDistinctStylists(lines) : [];
  const stylist = stylists.find(({ staffId }) => staffId === chosenStaffId) ?? stylists[0];
  const presets = listPresets(totalCents).filter(({ cents }) => cents <= maxCents);
  const preset = presets.find((candidate) => candidate.percentage === percentage);
  const typedAmount = stylist && percentage === null ? parseTip(amountText, maxCents) : undefined;

  return {
    cents: stylist ? (typedAmount?.data ?? preset?.cents ?? 0) : 0,
    errorMessage: typedAmount?.error?.issues[0]?.message,
    presets,
    percentage: percentage === null ? null : (preset?.percentage ?? 0),
    amountText,
    stylists,
    stylist,
    setPercentage,
    setAmountText,
    setStaffId,
  };
}

function parseTip(text: string, maxCents: number) {
  const message = i18n.t('common.validation.amountTooLarge', { maximum: formatMoney(maxCents) });
  return amountCentsSchema
    .refine((cents) => cents <= maxCents, message)
    .safeParse(text.trim() || '0');
}

/** Returns `percentage` of `totalCents`, rounded to a whole currency unit. */
function calculateTip(totalCents: number, percentage: number): number {
  return Math.round((totalCents * percentage) / 10_000) * 100;
}

/** Omits each preset that rounds to 0 or to the amount of the one before it. */
function listPresets(totalCents: number) {
  return PRESET_PERCENTAGES.map((percentage) => ({
    percentage,
    cents: calculateTip(totalCents, percentage),
  })).filter(({ cents }, index, presets) => cents > (presets[index - 1]?.cents ?? 0));
}
