import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WithdrawalList, type WithdrawalSheetProps } from './WithdrawalList';
import type { CompletedWithdrawalResponse } from '../../../api/generated';
import {
  useCompletedWithdrawals,
  useReverseWithdrawalCompletion,
} from '../../../hooks/queries/settlement';
import { formatMoney } from '../../../utils/currency';
import { formatDateTime } from '../../../utils/dates';
import { ConfirmWithReasonSheet } from '../../forms/ConfirmWithReasonSheet';
import { ListRow, StatusMessage } from '../../ui';

export function CompletedWithdrawalList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const withdrawalsQuery = useCompletedWithdrawals();

  return (
    <WithdrawalList
      query={withdrawalsQuery}
      header={header}
      SheetComponent={ReversalSheet}
      renderRow={(withdrawal, openSheet) => (
        <ListRow
          icon="checkmark"
          iconTone="success"
          title={formatMoney(withdrawal.amountCents)}
          subtitle={[
            withdrawal.contactEmail ?? t('operator.withdrawals.addressErased'),
            formatDateTime(withdrawal.completedAt),
            withdrawal.reference,
          ].join('\n')}
          onPress={openSheet}
        />
      )}
      emptyState={
        <StatusMessage
          illustration="wallet"
          title={t('operator.withdrawals.noneCompletedTitle')}
          message={t('operator.withdrawals.noneCompletedMessage')}
        />
      }
    />
  );
}

function ReversalSheet({ withdrawal, onClose }: WithdrawalSheetProps<CompletedWithdrawalResponse>) {
  const { t } = useTranslation();
  const reverseCompletion = useReverseWithdrawalCompletion(withdrawal.entryId);
  return (
    <ConfirmWithReasonSheet
      title={t('operator.reversal.withdrawal.title')}
      message={t('operator.reversal.withdrawal.message', { reference: withdrawal.reference })}
      presets={t('operator.reversal.withdrawal.reasons', { returnObjects: true })}
      confirmLabel={t('operator.reversal.action', { amount: formatMoney(withdrawal.amountCents) })}
      successMessage={t('operator.reversal.withdrawal.done')}
      onConfirm={reverseCompletion.mutateAsync}
      onClose={onClose}
    />
  );
}
