import { useState } from 'react';

import type { RunItemResponse } from '../../../api/generated';

export type RunSelection = ReturnType<typeof useRunSelection>;

/** By default, selects each item with a positive `amountCents` that is not withheld. */
export function useRunSelection() {
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  return {
    isSelected: (item: RunItemResponse) =>
      item.canMarkPaid && (choices[item.salonId] ?? (item.amountCents > 0 && !item.isWithheld)),
    setSelected: (items: readonly RunItemResponse[], isSelected: boolean) =>
      setChoices((previousChoices) => ({
        ...previousChoices,
        ...Object.fromEntries(items.map((item) => [item.salonId, isSelected])),
      })),
  };
}

/** Returns the sum of the absolute `amountCents` of `items`. */
export function sumItemAmounts(items: readonly RunItemResponse[]): number {
  return items.reduce((totalCents, item) => totalCents + Math.abs(item.amountCents), 0);
}

function getItemSection({ status, amountCents }: RunItemResponse) {
  if (status === 'due') return amountCents > 0 ? 'outgoing' : 'incoming';
  if (status === 'paid') return amountCents > 0 ? 'paid' : 'received';
  return status;
}

export type RunSectionName = ReturnType<typeof getItemSection>;

export function filterItems(items: readonly RunItemResponse[], section: RunSectionName) {
  return items.filter((item) => getItemSection(item) === section);
}
