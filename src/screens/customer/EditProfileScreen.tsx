import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { UserResponse } from '../../api/generated';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { ListRow, RowGroup } from '../../components/ui';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useProfile, useUpdateProfile } from '../../hooks/queries/profile';
import { i18n } from '../../i18n';
import { showSuccessToast } from '../../services/toasts';
import { createRequiredTextSchema, optionalPhoneSchema } from '../../utils/fieldSchemas';

const profileSchema = z.object({
  displayName: createRequiredTextSchema(i18n.t('account.profile.nameRequired')),
  phone: optionalPhoneSchema,
});

export function EditProfileScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <FormLoader title={t('account.profile.edit')} query={profile}>
      {(user) => <ProfileForm user={user} />}
    </FormLoader>
  );
}

function ProfileForm({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const form = useValidatedForm({
    schema: profileSchema,
    defaultValues: { displayName: user.displayName, phone: user.phone ?? '' },
    onSubmit: async (_values, changes) => {
      await updateProfile.mutateAsync(changes);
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
