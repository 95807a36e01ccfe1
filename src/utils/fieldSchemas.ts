/** Zod schemas that convert the text of a form field into the value that the API takes. */
import { z } from 'zod';

import { i18n } from '../i18n';
import { formatMoney, parseAmount } from './currency';
import { normalizeNumericText, removeInvisibleCharacters } from './text';
import { MAX_NAME_LENGTH, MAX_PRICE_CENTS, MAX_SHORT_TEXT_LENGTH } from '../config/generatedLimits';

export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, i18n.t('common.validation.tooLong', { maxLength }));
}

/** `requiredMessage` says what the field needs, as in "Enter the branch’s address." */
export function createRequiredTextSchema(requiredMessage: string, maxLength = MAX_NAME_LENGTH) {
  return createTextSchema(maxLength).refine(
    (text) => removeInvisibleCharacters(text).trim() !== '',
    requiredMessage,
  );
}

export const reasonSchema = createRequiredTextSchema(
  i18n.t('common.validation.reason'),
  MAX_SHORT_TEXT_LENGTH,
);

const numericTextSchema = z.string().overwrite(normalizeNumericText);

export const emailSchema = z
  .string()
  .overwrite(removeInvisibleCharacters)
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, i18n.t('common.validation.email'));

/** The server sends 12 digits to an address for which many codes were requested. */
export const emailCodeSchema = numericTextSchema
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(/^(\d{6}|\d{12})$/, i18n.t('common.validation.emailCode'));

export const optionalPhoneSchema = numericTextSchema
  .regex(/^$|^[+(\s]*(\d[()./\s-]*){6,15}$/, i18n.t('common.validation.phone'))
  .transform((phone) => phone || null);

export const amountCentsSchema = z
  .string()
  .transform((text, context) => {
    const amount = parseAmount(text);
    if ('cents' in amount) return amount.cents;
    context.addIssue(
      amount.error === 'ambiguous'
        ? i18n.t('common.validation.ambiguousAmount', { text: text.trim() })
        : i18n.t('common.validation.amount'),
    );
    return z.NEVER;
  })
  .pipe(
    z.number().max(MAX_PRICE_CENTS, {
      error: () =>
        i18n.t('common.validation.amountTooLarge', { maximum: formatMoney(MAX_PRICE_CENTS) }),
    }),
  );

export function createIntegerSchema(minimum: number, maximum: number) {
  const message = i18n.t('common.validation.wholeNumber', { minimum, maximum });
  return numericTextSchema
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number(message).min(minimum, message).max(maximum, message));
}
