import { MAX_SHORT_TEXT_LENGTH } from '../../config/generatedLimits';
import { i18n } from '../../i18n';
import { createRequiredTextSchema } from '../../utils/fieldSchemas';

/** The reason for a changed price, a refund or a visit without charge. */
export const reasonSchema = createRequiredTextSchema(
  i18n.t('orders.reasonRequired'),
  MAX_SHORT_TEXT_LENGTH,
);
