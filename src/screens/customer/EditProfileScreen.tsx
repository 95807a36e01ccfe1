import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { UserResponse } from '../../api/generated';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { QueryFallback } from '../../components/states/QueryStatus';
import { ListRow, RowGroup, Screen, StackHeader } from '../../components/ui';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useProfile, useUpdateProfile } from '../../hooks/queries/profile';
import { showSuccessToast } from '../../services/toasts';
import { nameSchema, optionalPhoneSchema } from '../../utils/fieldSchemas';

const profileSchema = z.object({ displayName: nameSchema, phone: optionalPhoneSchema });

export function EditProfileScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  if (profile.data) return <ProfileForm user={profile.data} />;
  return (
    <Screen header={<StackHeader title={t('account.profile.edit')} />}>
      <QueryFallback query={profile} />
    </Screen>
  );
}

function ProfileForm({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const form = useValidatedForm({
    schema: profileSchema,
    defaultValues: { displayName: user.displayName, phone: user.phone ?? '' },
    onSubmit: async (values) => {
      await updateProfile.mutateAsync(values);
      showSuccessToast(t('account.profile.saved'));
    },
  });

  return (
    <FormScreen title={t('account.profile.edit')} form={form}>
      <RowGroup>
        <ListRow
          icon="mail-outline"
          title={user.email ?? ''}
          subtitle={t('account.profile.emailHint')}
        />
      </RowGroup>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.onboarding.name')}
        hint={t('auth.onboarding.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('account.profile.phone')}
        hint={t('account.profile.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
    </FormScreen>
  );
}
