import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayCloseResponse } from '../../../api/generated';
import { useCloseDay } from '../../../hooks/queries/reports';
import { i18n } from '../../../i18n';
import { showSuccessToast } from '../../../services/toasts';
import { formatAmountInput, formatMoney } from '../../../utils/currency';
import { amountCentsSchema } from '../../../utils/fieldSchemas';

type FieldName = 'opening' | 'counted';

export type CashCountEdits = Partial<Record<FieldName, string>>;

export interface CashCountDraft {
  edits: CashCountEdits;
  setEdits: (edits: CashCountEdits) => void;
}

export interface CashCountField {
  value: string;
  /** Undefined while `value` is not an amount. */
  cents: number | undefined;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export type CashCountForm = ReturnType<typeof useCashCountForm>;

/** A field follows `dayClose` until it is edited, so a close on another device shows here. */
export function useCashCountForm(
  branchId: string,
  dayClose: DayCloseResponse,
  { edits, setEdits }: CashCountDraft,
) {
  const { t } = useTranslation();
  const closeDay = useCloseDay(branchId);
  const [showsErrors, setShowsErrors] = useState(false);

  function buildField(name: FieldName, savedCents: number | undefined): CashCountField {
    const value = edits[name] ?? (savedCents === undefined ? '' : formatAmountInput(savedCents));
    const { data: cents, error } = amountCentsSchema.safeParse(value);
    const message = value ? error?.issues[0]?.message : t(`reports.dayClose.required.${name}`);
    return {
      value,
      cents,
      error: showsErrors ? message : undefined,
      onChangeText: (text) => setEdits({ ...edits, [name]: text }),
    };
  }

  const opening = buildField('opening', dayClose.openingCents);
  const counted = buildField('counted', dayClose.cashCount?.countedCents);
  const expectedCents = (opening.cents ?? 0) + dayClose.cash.totalCents;

  function submitForm() {
    setShowsErrors(true);
    if (opening.cents === undefined || counted.cents === undefined) return;
    const request = {
      day: dayClose.day,
      previousClosedAt: dayClose.cashCount?.closedAt,
      openingCents: opening.cents,
      countedCents: counted.cents,
      expectedAmountCents: expectedCents,
    };
    closeDay.mutate(request, {
      onSuccess: ({ cashCount }) => {
        setEdits({});
        setShowsErrors(false);
        const result = formatDifference(cashCount?.differenceCents ?? 0);
        showSuccessToast(t('reports.dayClose.closedToast', { result }));
      },
    });
  }

  return {
    opening,
    counted,
    expectedCents,
    submitForm,
    isDirty: Object.keys(edits).length > 0,
    isSubmitting: closeDay.isPending,
    // A field's error is repeated here, because the field can be scrolled out of view.
    errorMessage: opening.error ?? counted.error ?? closeDay.error?.message,
  };
}

export function formatDifference(differenceCents: number): string {
  if (differenceCents === 0) return i18n.t('reports.dayClose.exact');
  const amount = formatMoney(Math.abs(differenceCents));
  return i18n.t(`reports.dayClose.${differenceCents < 0 ? 'short' : 'over'}`, { amount });
}
