import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { SalonRequest } from '../../api/generated';
import { i18n } from '../../i18n';
import { createRequiredTextSchema } from '../../utils/fieldSchemas';
import { FormTextField } from '../forms/FormTextField';

export const salonSchema = z.object({
  name: createRequiredTextSchema(i18n.t('salonSetup.nameRequired')),
});

interface SalonNameFieldProps {
  control: Control<SalonRequest>;
  onSubmit: () => void;
}

export function SalonNameField({ control, onSubmit }: SalonNameFieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="name"
      label={t('salonSetup.name')}
      hint={t('salonSetup.nameHint')}
      autoCapitalize="words"
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
