import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BlockedRefundResponse } from '../../api/generated';
import { BlockedRefundSheet } from '../../components/operator/BlockedRefundSheet';
import { PendingRefundCard } from '../../components/operator/PendingRefundCard';
import { PagedList } from '../../components/states/PagedList';
import { Screen, StackHeader, StatusMessage } from '../../components/ui';
import { useBlockedRefunds } from '../../hooks/queries/operator';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

export function BlockedRefundsScreen() {
  const { t } = useTranslation();
  const refundsQuery = useBlockedRefunds();
  const [selectedRefund, setSelectedRefund] = useState<BlockedRefundResponse | null>(null);

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('operator.blockedRefunds.title')} />}
    >
      <PagedList
        query={refundsQuery}
        getKey={(refund) => refund.orderId}
        renderItem={(refund) => (
          <PendingRefundCard
            title={refund.customerName}
            subtitle={joinDetails(refund.salonName, formatDateTime(refund.blockedAt))}
            reason={refund.reason}
            amountCents={refund.amountCents}
            actionLabel={t('operator.blockedRefunds.action')}
            onPress={() => setSelectedRefund(refund)}
          />
        )}
        emptyState={
          <StatusMessage
            icon="checkmark-done-outline"
            title={t('operator.blockedRefunds.emptyTitle')}
            message={t('operator.blockedRefunds.emptyMessage')}
          />
        }
      />
      {selectedRefund && (
        <BlockedRefundSheet refund={selectedRefund} onClose={() => setSelectedRefund(null)} />
      )}
    </Screen>
  );
}
