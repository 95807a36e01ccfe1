import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { OptionGroup } from '../../components/domain/Options';
import { FormTextField } from '../../components/forms/FormTextField';
import { FormSubmitButton } from '../../components/forms/SubmitButton';
import {
  Button,
  Column,
  HeaderBar,
  IconButton,
  OptionRow,
  Screen,
  Text,
} from '../../components/ui';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useSignInNavigation } from '../../hooks/navigation/useSignInNavigation';
import { useSignOut } from '../../hooks/queries/auth';
import { useUpdateProfile } from '../../hooks/queries/profile';
import { i18n } from '../../i18n';
import { createRequiredTextSchema } from '../../utils/fieldSchemas';

const ROLE_OPTIONS = [
  { name: 'customer', icon: 'card-outline', salonSetupMode: null },
  { name: 'joinSalon', icon: 'cut-outline', salonSetupMode: 'join' },
  { name: 'createSalon', icon: 'storefront-outline', salonSetupMode: 'create' },
] as const;

const onboardingSchema = z.object({
  displayName: createRequiredTextSchema(i18n.t('auth.onboarding.nameRequired')),
});

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { finishSignIn } = useSignInNavigation();
  const updateProfile = useUpdateProfile();
  const [selectedRole, setSelectedRole] = useState<(typeof ROLE_OPTIONS)[number]>(ROLE_OPTIONS[0]);

  const form = useValidatedForm({
    schema: onboardingSchema,
    defaultValues: { displayName: '' },
    onSubmit: async (values) => {
      const user = await updateProfile.mutateAsync(values);
      const mode = selectedRole.salonSetupMode;
      finishSignIn(user, mode ? [{ name: 'SalonSetup', params: { mode } }] : []);
    },
  });

  return (
    <Screen
      header={<OnboardingHeader />}
      footer={<FormSubmitButton form={form} label={t('common.continue')} />}
    >
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t('auth.onboarding.title')}
        </Text>
        <Text color="textMuted">{t('auth.onboarding.introduction')}</Text>
      </Column>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.onboarding.name')}
        hint={t('auth.onboarding.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <OptionGroup title={t('auth.onboarding.role')}>
        {ROLE_OPTIONS.map((option) => (
          <OptionRow
            key={option.name}
            icon={option.icon}
            title={t(`auth.onboarding.${option.name}`)}
            subtitle={t(`auth.onboarding.${option.name}Detail`)}
            isSelected={option === selectedRole}
            onPress={() => setSelectedRole(option)}
          />
        ))}
      </OptionGroup>
    </Screen>
  );
}

/** Both buttons sign out. The app then opens Sign-in if that is still pending, or else Home. */
function OnboardingHeader() {
  const { t } = useTranslation();
  const { savedRoutes } = useDependencies();
  const signOut = useSignOut();

  function cancelSignIn() {
    savedRoutes.clearRoutes();
    signOut.mutate();
  }

  return (
    <HeaderBar>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={() => signOut.mutate()} />
      <Button
        variant="link"
        label={t('auth.onboarding.cancel')}
        isLoading={signOut.isPending}
        onPress={cancelSignIn}
      />
    </HeaderBar>
  );
}
