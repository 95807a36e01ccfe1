import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { MAX_CARD_USES } from '../../../config/generatedLimits';
import { useValidatedForm } from '../../../hooks/common/useValidatedForm';
import { useDefaultCardPrice, useIssueCard } from '../../../hooks/queries/serviceCards';
import { i18n } from '../../../i18n';
import { amountCentsSchema, createIntegerSchema } from '../../../utils/fieldSchemas';

export const CARD_PAYMENT_SOURCES = ['counter', 'balance'] as const;

const cardSchema = z.object({
  serviceId: z.string().min(1, i18n.t('serviceCards.issue.serviceRequired')),
  usesTotal: createIntegerSchema(1, MAX_CARD_USES),
  priceCents: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(amountCentsSchema.nullable()),
  expiresAt: z.string().nullable(),
  paidBy: z.enum(CARD_PAYMENT_SOURCES),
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
      paidBy: 'counter',
    },
    onSubmit: (values) => issueCard.mutateAsync({ ...values, branchId, userId }),
  });

  const [serviceId, usesText, priceText, paidBy] = useWatch({
    control: form.control,
    name: ['serviceId', 'usesTotal', 'priceCents', 'paidBy'],
  });
  const usesTotal = cardSchema.shape.usesTotal.safeParse(usesText).data;
  const typedPriceCents = cardSchema.shape.priceCents.safeParse(priceText).data;
  const defaultPriceCents = useDefaultCardPrice(serviceId, usesTotal).data;

  return {
    form,
    paidBy,
    defaultPriceCents,
    /** Undefined while the input is invalid or the default price has not loaded. */
    priceCents: typedPriceCents === null ? defaultPriceCents : typedPriceCents,
    createdOrderId: issueCard.data?.id,
  };
}
