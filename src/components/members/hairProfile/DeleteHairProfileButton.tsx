import { useTranslation } from 'react-i18next';

import { useDeleteHairProfile } from '../../../hooks/queries/hairProfiles';
import { showSuccessToast } from '../../../services/toasts';
import { ConfirmedActionButton } from '../../forms/ConfirmedActionButton';

export function DeleteHairProfileButton() {
  const { t } = useTranslation();
  const deleteProfile = useDeleteHairProfile();
  return (
    <ConfirmedActionButton
      variant="dangerLink"
      label={t('account.hairProfile.delete')}
      mutation={deleteProfile}
      onSuccess={() => showSuccessToast(t('account.hairProfile.deleted'))}
      confirmation={{
        title: t('account.hairProfile.deleteTitle'),
        message: t('account.hairProfile.deleteMessage'),
        confirmLabel: t('account.hairProfile.delete'),
      }}
    />
  );
}
