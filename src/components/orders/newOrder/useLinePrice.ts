import { useState } from 'react';

import type { OrderForm } from './useOrderForm';
import type { DraftLine } from '../../../api/generated';
import { useDebouncedValue } from '../../../hooks/common/useDebouncedValue';
import { useOrderQuote } from '../../../hooks/queries/checkout';
import { formatAmountInput } from '../../../utils/currency';
import { amountCentsSchema } from '../../../utils/fieldSchemas';

/** Holds the standard price of a service `line`. It follows the listed price until staff type one. */
export function useLinePrice(form: OrderForm, line: DraftLine) {
  const [typedText, setText] = useState(
    line.priceCents === null ? null : formatAmountInput(line.priceCents),
  );
  const typedPrice = typedText === null ? undefined : amountCentsSchema.safeParse(typedText);
  const typedCents = typedPrice?.data ?? null;
  const debouncedCents = useDebouncedValue(typedCents);

  const listedCents = useQuotedLine(form, line, null)?.listedPriceCents;
  const quotedLine = useQuotedLine(form, line, debouncedCents);
  const isQuoteCurrent = debouncedCents === typedCents && !typedPrice?.error;

  return {
    text: typedText ?? (listedCents === undefined ? '' : formatAmountInput(listedCents)),
    errorMessage: typedPrice?.error?.issues[0]?.message,
    listedCents,
    /** Null when the listed price applies. */
    changedCents: typedCents === listedCents ? null : typedCents,
    memberPriceCents: isQuoteCurrent ? quotedLine?.memberPriceCents : undefined,
    setText,
  };
}

function useQuotedLine(form: OrderForm, line: DraftLine, priceCents: number | null) {
  return useOrderQuote(form.buildRequest([{ ...line, priceCents, priceReason: null }])).data
    ?.lines[0];
}
