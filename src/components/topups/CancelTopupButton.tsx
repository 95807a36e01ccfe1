import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelTopup } from '../../hooks/topups';
import { ConfirmSheet } from '../forms/ConfirmSheet';
import { Button } from '../ui';

export function CancelTopupButton({ topupId }: { topupId: string }) {
  const { t } = useTranslation();
  const cancelTopup = useCancelTopup();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="dangerLink"
        label={t('topups.cancel.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('topups.cancel.title')}
          message={t('topups.cancel.message')}
          confirmLabel={t('topups.cancel.action')}
          cancelLabel={t('topups.cancel.keep')}
          isLoading={cancelTopup.isPending}
          onConfirm={() => cancelTopup.mutate(topupId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
