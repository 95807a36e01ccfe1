import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PendingWithdrawalResponse } from '../../api/generated';
import { CompleteWithdrawalSheet } from '../../components/operator/CompleteWithdrawalSheet';
import { PendingRefundCard } from '../../components/operator/PendingRefundCard';
import { PagedList } from '../../components/states/PagedList';
import { Screen, StackHeader, StatusMessage } from '../../components/ui';
import { usePendingWithdrawals } from '../../hooks/queries/operator';
import { formatDateTime } from '../../utils/dates';

export function PendingWithdrawalsScreen() {
  const { t } = useTranslation();
  const withdrawalsQuery = usePendingWithdrawals();
  const [selectedWithdrawal, setSelectedWithdrawal] = useState<PendingWithdrawalResponse | null>(
    null,
  );

  return (
    <Screen isScrollable={false} header={<StackHeader title={t('operator.withdrawals.title')} />}>
      <PagedList
        query={withdrawalsQuery}
        getKey={(withdrawal) => withdrawal.transactionId}
        renderItem={(withdrawal) => (
          <PendingRefundCard
            title={withdrawal.contactEmail}
            subtitle={formatDateTime(withdrawal.createdAt)}
            amountCents={withdrawal.amountCents}
            actionLabel={t('operator.withdrawals.action')}
            onPress={() => setSelectedWithdrawal(withdrawal)}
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
      {selectedWithdrawal && (
        <CompleteWithdrawalSheet
          withdrawal={selectedWithdrawal}
          onClose={() => setSelectedWithdrawal(null)}
        />
      )}
    </Screen>
  );
}
