import { i18n } from '../../../i18n';
import { createRequiredTextSchema } from '../../../utils/fieldSchemas';

export const referenceSchema = createRequiredTextSchema(i18n.t('operator.reference.required'));

export const REFERENCE_FIELD_PROPS = {
  name: 'reference',
  label: i18n.t('operator.reference.label'),
  hint: i18n.t('operator.reference.hint'),
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;
