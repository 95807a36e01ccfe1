import { z } from 'zod';

import { ServiceCategory, type StaffPriceRequest } from '../../../api/generated';
import { MAX_DURATION_MINUTES } from '../../../config/generatedLimits';
import { i18n } from '../../../i18n';
import {
  amountCentsSchema,
  createIntegerSchema,
  createRequiredTextSchema,
} from '../../../utils/fieldSchemas';

/** The stylists' prices that were edited in the form, by staff id. Null removes them. */
export type StaffPriceChanges = Record<string, StaffPriceRequest | null>;

export const pricePairSchema = z
  .object({ priceCents: amountCentsSchema, memberPriceCents: amountCentsSchema })
  .refine(({ priceCents, memberPriceCents }) => memberPriceCents <= priceCents, {
    path: ['memberPriceCents'],
    error: i18n.t('services.form.memberPriceTooHigh'),
  });

export const serviceSchema = pricePairSchema.safeExtend({
  name: createRequiredTextSchema(i18n.t('services.form.nameRequired')),
  category: z.enum(ServiceCategory),
  durationMin: createIntegerSchema(1, MAX_DURATION_MINUTES),
  isFromPrice: z.boolean(),
  staffPrices: z.custom<StaffPriceChanges>(),
});
