import { useTranslation } from 'react-i18next';

import type { DeletionPreviewResponse } from '../../api/generated';
import { useDeleteAccount } from '../../hooks/queries/accountDeletion';
import { useOperatorName } from '../../hooks/queries/settings';
import { useWalletOverview } from '../../hooks/queries/wallet';
import { formatMoney } from '../../utils/currency';
import { ConfirmSheet } from '../forms/ConfirmSheet';
import { SubmitButton } from '../forms/SubmitButton';
import { PinSheet } from '../wallet/pin/PinSheet';
import { useAmountConfirmation } from '../wallet/useAmountConfirmation';

/** Confirms the deletion, with the PIN when the account has one. */
export function DeleteAccountButton({ preview }: { preview: DeletionPreviewResponse }) {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount();
  const operatorName = useOperatorName();
  const isFrozen = useWalletOverview().data?.isFrozen;
  const { withdrawalCents, hasPin, blockers } = preview;
  const { expectedAmountCents, errorMessage, openSheet, closeSheet, showError } =
    useAmountConfirmation(withdrawalCents);
  const isConfirming = expectedAmountCents !== null;

  return (
    <>
      <SubmitButton
        variant="danger"
        label={t(
          withdrawalCents ? 'account.deletion.confirmWithWithdrawal' : 'account.deletion.confirm',
        )}
        disabled={isFrozen || blockers.length > 0}
        errorMessage={isFrozen ? t('support.frozen', { operatorName }) : errorMessage}
        onPress={openSheet}
      />
      {isConfirming && hasPin && (
        <PinSheet
          subtitle={
            expectedAmountCents
              ? t('account.deletion.pinSubtitle', { amount: formatMoney(expectedAmountCents) })
              : t('account.deletion.pinSubtitleWithoutWithdrawal')
          }
          onSubmit={(pin) => deleteAccount.mutateAsync({ pin, expectedAmountCents })}
          onError={showError}
          onClose={closeSheet}
        />
      )}
      {isConfirming && !hasPin && (
        <ConfirmSheet
          title={t('account.deletion.confirmTitle')}
          message={t('account.deletion.confirmMessage')}
          confirmLabel={t('account.deletion.confirm')}
          cancelLabel={t('account.deletion.keep')}
          isLoading={deleteAccount.isPending}
          onConfirm={() => deleteAccount.mutate({ expectedAmountCents }, { onError: showError })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
