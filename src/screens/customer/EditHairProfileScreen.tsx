import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { HairLength, type HairProfileResponse, ScalpType } from '../../api/generated';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { Banner, ChipGroup, Field } from '../../components/ui';
import { MAX_NOTE_LENGTH } from '../../config/generatedLimits';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useHairProfile, useSaveHairProfile } from '../../hooks/queries/hairProfiles';
import { i18n } from '../../i18n';
import { showSuccessToast } from '../../services/toasts';
import { createTextSchema } from '../../utils/fieldSchemas';

const CHOICE_FIELDS = [
  { name: 'length', values: Object.values(HairLength) },
  { name: 'scalp', values: Object.values(ScalpType) },
] as const;

const hairProfileSchema = z.object({
  length: z.enum(HairLength, i18n.t('account.hairProfile.lengthRequired')),
  scalp: z.enum(ScalpType, i18n.t('account.hairProfile.scalpRequired')),
  notes: createTextSchema(MAX_NOTE_LENGTH),
});

export function EditHairProfileScreen() {
  const { t } = useTranslation();
  const query = useHairProfile();
  return (
    <FormLoader title={t('account.hairProfile.title')} query={query}>
      {({ profile }) => <HairProfileForm profile={profile} />}
    </FormLoader>
  );
}

function HairProfileForm({ profile }: { profile: HairProfileResponse | null }) {
  const { t } = useTranslation();
  const saveProfile = useSaveHairProfile({ isNew: profile === null });
  const form = useValidatedForm({
    schema: hairProfileSchema,
    defaultValues: profile ?? { notes: '' },
    onSubmit: async (values, changes) => {
      await saveProfile.mutateAsync({ values, changes });
      showSuccessToast(t('account.hairProfile.saved'));
    },
  });

  return (
    <FormScreen title={t('account.hairProfile.title')} form={form}>
      {CHOICE_FIELDS.map(({ name, values }) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <Field label={t(`account.hairProfile.${name}`)} error={fieldState.error?.message}>
              <ChipGroup
                label={t(`account.hairProfile.${name}`)}
                options={values.map((value) => ({
                  value,
                  label: t(`account.hairProfile.choices.${value}`),
                }))}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
      ))}
      <FormTextField
        multiline
        control={form.control}
        name="notes"
        label={t('account.hairProfile.notes')}
        placeholder={t('account.hairProfile.notesPlaceholder')}
      />
      <Banner icon="eye-outline" message={t('account.hairProfile.consent')} />
    </FormScreen>
  );
}
