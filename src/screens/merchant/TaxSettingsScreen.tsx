import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { TaxSettingsResponse } from '../../api/generated';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormAmountField, FormTextField } from '../../components/forms/FormTextField';
import { Text } from '../../components/ui';
import { MAX_NAME_LENGTH } from '../../config/generatedLimits';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useTaxSettings, useUpdateTaxSettings } from '../../hooks/queries/services';
import { i18n } from '../../i18n';
import { showSuccessToast } from '../../services/toasts';
import { parseAmount } from '../../utils/currency';
import { createTextSchema } from '../../utils/fieldSchemas';

const BASIS_POINTS_PER_PERCENT = 100;

const taxSchema = z.object({
  taxNumber: createTextSchema(MAX_NAME_LENGTH).transform((text) => text || null),
  taxRateBasisPoints: z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === '') return null;
      // A basis point is to a percent what a cent is to an amount.
      const rate = parseAmount(text.replace(/%$/, ''));
      if ('cents' in rate && rate.cents <= 100 * BASIS_POINTS_PER_PERCENT) return rate.cents;
      context.addIssue(i18n.t('services.tax.invalidRate'));
      return z.NEVER;
    }),
});

export function TaxSettingsScreen() {
  const { t } = useTranslation();
  return (
    <FormLoader title={t('services.tax.title')} query={useTaxSettings()}>
      {(settings) => <TaxSettingsForm {...settings} />}
    </FormLoader>
  );
}

function TaxSettingsForm({ taxNumber, taxRateBasisPoints }: TaxSettingsResponse) {
  const { t } = useTranslation();
  const updateTaxSettings = useUpdateTaxSettings();
  const form = useValidatedForm({
    schema: taxSchema,
    defaultValues: {
      taxNumber: taxNumber ?? '',
      taxRateBasisPoints:
        taxRateBasisPoints === null ? '' : String(taxRateBasisPoints / BASIS_POINTS_PER_PERCENT),
    },
    onSubmit: async (_values, changes) => {
      await updateTaxSettings.mutateAsync(changes);
      showSuccessToast(t('services.tax.saved'));
    },
  });

  return (
    <FormScreen title={t('services.tax.title')} form={form}>
      <Text color="textMuted">{t('services.tax.introduction')}</Text>
      <FormTextField
        control={form.control}
        name="taxNumber"
        label={t('services.tax.number')}
        hint={t('services.tax.numberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormAmountField
        control={form.control}
        name="taxRateBasisPoints"
        label={t('services.tax.rate')}
        hint={t('services.tax.rateHint')}
        unit="%"
      />
    </FormScreen>
  );
}
