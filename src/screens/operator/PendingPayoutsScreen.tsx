import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PendingPayoutResponse } from '../../api/generated';
import { PayoutSheet } from '../../components/operator/PayoutSheet';
import { PendingRefundCard } from '../../components/operator/PendingRefundCard';
import { PagedList } from '../../components/states/PagedList';
import { Screen, StackHeader, StatusMessage } from '../../components/ui';
import { usePendingPayouts } from '../../hooks/operator';
import { formatDateTime } from '../../utils/dates';

export function PendingPayoutsScreen() {
  const { t } = useTranslation();
  const payoutsQuery = usePendingPayouts();
  const [selectedPayout, setSelectedPayout] = useState<PendingPayoutResponse | null>(null);

  return (
    <Screen isScrollable={false} header={<StackHeader title={t('operator.payouts.title')} />}>
      <PagedList
        query={payoutsQuery}
        getKey={(payout) => payout.transactionId}
        renderItem={(payout) => (
          <PendingRefundCard
            title={payout.contactEmail}
            subtitle={formatDateTime(payout.createdAt)}
            amountCents={payout.amountCents}
            actionLabel={t('operator.payouts.action')}
            onPress={() => setSelectedPayout(payout)}
          />
        )}
        emptyState={
          <StatusMessage
            icon="checkmark-done-outline"
            title={t('operator.payouts.emptyTitle')}
            message={t('operator.payouts.emptyMessage')}
          />
        }
      />
      {selectedPayout && (
        <PayoutSheet payout={selectedPayout} onClose={() => setSelectedPayout(null)} />
      )}
    </Screen>
  );
}
