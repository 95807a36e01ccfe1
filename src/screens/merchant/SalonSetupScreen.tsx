import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSubmitButton } from '../../components/forms/SubmitButton';
import { UnsavedChangesGuard } from '../../components/forms/UnsavedChangesGuard';
import { IllustratedCard } from '../../components/salon/IllustratedCard';
import { ReceivedInvitations } from '../../components/salon/ReceivedInvitations';
import { SalonNameField, salonSchema } from '../../components/salon/SalonNameField';
import { ChipGroup, Screen, StackHeader } from '../../components/ui';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useProfile } from '../../hooks/queries/profile';
import { useCreateSalon } from '../../hooks/queries/salons';
import type { RootScreenProps } from '../../types/navigation';

const MODES = ['join', 'create'] as const;

export function SalonSetupScreen({ route, navigation }: RootScreenProps<'SalonSetup'>) {
  const { t } = useTranslation();
  const { mode } = route.params;
  const isEmployed = Boolean(useProfile().data?.employment);
  const createSalon = useCreateSalon();
  const form = useValidatedForm({
    schema: salonSchema,
    defaultValues: { name: '' },
    onSubmit: (values) => createSalon.mutateAsync(values),
  });

  // Follows the profile, not the mutation, so a request whose response was lost also ends here.
  useEffect(() => {
    if (isEmployed) navigation.reset({ routes: [{ name: 'MerchantTabs' }] });
  }, [isEmployed, navigation]);

  return (
    <Screen
      header={<StackHeader title={t('salonSetup.title')} />}
      footer={
        mode === 'create' && <FormSubmitButton form={form} label={t('salonSetup.create.submit')} />
      }
    >
      <ChipGroup
        label={t('salonSetup.mode.label')}
        options={MODES.map((value) => ({ value, label: t(`salonSetup.mode.${value}`) }))}
        value={mode}
        onChange={(value) => navigation.setParams({ mode: value })}
      />
      {mode === 'join' ? (
        <ReceivedInvitations />
      ) : (
        <>
          <IllustratedCard
            illustration="salon"
            title={t('salonSetup.create.headline')}
            message={t('salonSetup.create.tagline')}
          />
          <SalonNameField control={form.control} onSubmit={form.submitForm} />
          <UnsavedChangesGuard hasUnsavedChanges={form.isDirty && !isEmployed} />
        </>
      )}
    </Screen>
  );
}
