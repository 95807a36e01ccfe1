import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteHairProfile } from '../../hooks/hairProfiles';
import { showSuccessToast } from '../../services/toasts';
import { ConfirmSheet } from '../forms/ConfirmSheet';
import { Button } from '../ui';

export function DeleteHairProfileButton() {
  const { t } = useTranslation();
  const deleteProfile = useDeleteHairProfile();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleSuccess() {
    setIsConfirming(false);
    showSuccessToast(t('account.hairProfile.deleted'));
  }

  return (
    <>
      <Button
        variant="dangerLink"
        label={t('account.hairProfile.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('account.hairProfile.deleteTitle')}
          message={t('account.hairProfile.deleteMessage')}
          confirmLabel={t('account.hairProfile.delete')}
          isLoading={deleteProfile.isPending}
          errorMessage={deleteProfile.error?.message}
          onConfirm={() => deleteProfile.mutate(undefined, { onSuccess: handleSuccess })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
