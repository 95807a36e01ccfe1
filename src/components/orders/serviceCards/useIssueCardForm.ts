import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { MAX_CARD_USES } from '../../../config/generatedLimits';
import { useValidatedForm } from '../../../hooks/common/useValidatedForm';
import { useDefaultCardPrice, useIssueCard } from '../../../hooks/queries/serviceCards';
import { i18n } from '../../../i18n';
import { amountCentsSchema, createIntegerSchema } from '../../../utils/fieldSchemas';

export const CARD_PAYMENT_METHODS = ['cash', 'bank_card', 'balance'] as const;

const cardSchema = z.object({
  serviceId: z.string().min(1, i18n.t('serviceCards.issue.serviceRequired')),
  usesTotal: createIntegerSchema(1, MAX_CARD_USES),
  priceCents: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(amountCentsSchema.nullable()),
  expiresAt: z.string().nullable(),
  method: z.enum(CARD_PAYMENT_METHODS),
});

export function useIssueCardForm(branchId: string, userId: string) {
  const issueCard = useIssueCard();
  const form = useValidatedForm({
    schema: cardSchema,
    defaultValues: {
      serviceId: '',
      usesTotal: '10',
      priceCents: '',
      expiresAt: null,
      method: 'cash',
    },
    onSubmit: ({ method, ...values }): Promise<unknown> =>
      issueCard.mutateAsync({
        ...values,
        ...(method === 'balance' ? { paidBy: method } : { paidBy: 'counter', method }),
        branchId,
        userId,
        expectedAmountCents: priceCents,
      }),
  });

  const [serviceId, usesText, priceText, method] = useWatch({
    control: form.control,
    name: ['serviceId', 'usesTotal', 'priceCents', 'method'],
  });
  const usesTotal = cardSchema.shape.usesTotal.safeParse(usesText).data;
  const typedPriceCents = cardSchema.shape.priceCents.safeParse(priceText).data;
  const defaultPriceQuery = useDefaultCardPrice(serviceId, usesTotal);
  const priceCents = typedPriceCents === null ? defaultPriceQuery.data : typedPriceCents;

  return {
    form,
    method,
    defaultPriceQuery,
    /** Undefined while the input is invalid or the default price has not loaded. */
    priceCents,
    isAwaitingPrice:
      typedPriceCents === null && defaultPriceQuery.isEnabled && priceCents === undefined,
    createdOrder: issueCard.data,
  };
}
