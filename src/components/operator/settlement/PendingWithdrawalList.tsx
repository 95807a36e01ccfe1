import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmWithReferenceSheet } from './ConfirmWithReferenceSheet';
import { WithdrawalList, type WithdrawalSheetProps } from './WithdrawalList';
import type { PendingWithdrawalResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useCompleteWithdrawal, usePendingWithdrawals } from '../../../hooks/queries/settlement';
import { formatMoney } from '../../../utils/currency';
import { formatDateTime } from '../../../utils/dates';
import { Badge, ListRow, StatusMessage } from '../../ui';

export function PendingWithdrawalList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const withdrawalsQuery = usePendingWithdrawals();

  return (
    <WithdrawalList
      query={withdrawalsQuery}
      header={header}
      SheetComponent={CompletionSheet}
      renderRow={(withdrawal, openSheet) => (
        <ListRow
          icon="wallet-outline"
          iconTone="warning"
          title={formatMoney(withdrawal.amountCents)}
          subtitle={`${withdrawal.contactEmail}\n${formatDateTime(withdrawal.createdAt)}`}
          badge={
            withdrawal.isWalletFrozen && (
              <Badge tone="danger" label={t('operator.withdrawals.frozen')} />
            )
          }
          onPress={() =>
            withdrawal.isWalletFrozen
              ? navigation.navigate('OperatorCustomer', { userId: withdrawal.userId })
              : openSheet()
          }
        />
      )}
      emptyState={
        <StatusMessage
          icon="checkmark-done-outline"
          title={t('operator.withdrawals.emptyTitle')}
          message={t('operator.withdrawals.emptyMessage')}
        />
      }
    />
  );
}

function CompletionSheet({ withdrawal, onClose }: WithdrawalSheetProps<PendingWithdrawalResponse>) {
  const { t } = useTranslation();
  const { transactionId, amountCents, contactEmail } = withdrawal;
  const completeWithdrawal = useCompleteWithdrawal(transactionId);
  return (
    <ConfirmWithReferenceSheet
      title={t('operator.withdrawals.confirmTitle', { amount: formatMoney(amountCents) })}
      message={t('operator.withdrawals.confirmMessage', { email: contactEmail })}
      confirmLabel={t('operator.withdrawals.action')}
      successMessage={t('operator.withdrawals.done')}
      onConfirm={(reference) =>
        completeWithdrawal.mutateAsync({ reference, expectedAmountCents: amountCents })
      }
      onClose={onClose}
    />
  );
}
