import { useTranslation } from 'react-i18next';

import type { PendingWithdrawalResponse } from '../../api/generated';
import { useCompleteWithdrawal } from '../../hooks/queries/operator';
import { formatMoney } from '../../utils/currency';
import { nameSchema } from '../../utils/fieldSchemas';
import { ConfirmWithTextSheet } from '../forms/ConfirmWithTextSheet';

interface CompleteWithdrawalSheetProps {
  withdrawal: PendingWithdrawalResponse;
  onClose: () => void;
}

export function CompleteWithdrawalSheet({ withdrawal, onClose }: CompleteWithdrawalSheetProps) {
  const { t } = useTranslation();
  const completeWithdrawal = useCompleteWithdrawal(withdrawal.transactionId);
  return (
    <ConfirmWithTextSheet
      variant="primary"
      title={t('operator.withdrawals.confirmTitle', {
        amount: formatMoney(withdrawal.amountCents),
      })}
      message={t('operator.withdrawals.confirmMessage', { email: withdrawal.contactEmail })}
      field={{
        name: 'reference',
        schema: nameSchema,
        label: t('operator.reference.label'),
        hint: t('operator.reference.hint'),
        autoCapitalize: 'characters',
        autoCorrect: false,
      }}
      confirmLabel={t('operator.withdrawals.action')}
      successMessage={t('operator.withdrawals.done')}
      onConfirm={(reference) => completeWithdrawal.mutateAsync({ reference })}
      onClose={onClose}
    />
  );
}
