import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionPreviewResponse } from '../../api/generated';
import { useDeleteAccount } from '../../hooks/queries/accountDeletion';
import { formatMoney } from '../../utils/currency';
import { ConfirmSheet } from '../forms/ConfirmSheet';
import { SubmitButton } from '../forms/SubmitButton';
import { PinSheet } from '../wallet/pin/PinSheet';

/** Confirms the deletion: with the payment password when there is a balance to refund. */
export function DeleteAccountButton({ preview }: { preview: DeletionPreviewResponse }) {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const hasBalance = preview.balanceCents > 0;

  return (
    <>
      <SubmitButton
        variant="danger"
        label={t(hasBalance ? 'account.deletion.confirmWithRefund' : 'account.deletion.confirm')}
        disabled={preview.blockers.length > 0}
        errorMessage={isConfirming ? undefined : deleteAccount.error?.message}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && hasBalance && (
        <PinSheet
          subtitle={t('account.deletion.pinSubtitle', {
            amount: formatMoney(preview.balanceCents),
          })}
          onSubmit={(pin) => deleteAccount.mutateAsync({ pin })}
          onError={closeSheet}
          onClose={closeSheet}
        />
      )}
      {isConfirming && !hasBalance && (
        <ConfirmSheet
          title={t('account.deletion.confirmTitle')}
          message={t('account.deletion.confirmMessage')}
          confirmLabel={t('account.deletion.confirm')}
          cancelLabel={t('account.deletion.keep')}
          isLoading={deleteAccount.isPending}
          onConfirm={() => deleteAccount.mutate({}, { onError: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
