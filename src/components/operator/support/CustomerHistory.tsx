import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import {
  useCustomerAuditEntries,
  useCustomerOrders,
  useCustomerWalletEntries,
} from '../../../hooks/queries/support';
import { formatOrderContents } from '../../orders/orderLabels';
import { OrderRow } from '../../orders/OrderRow';
import { AuditEntryRow } from '../../reports/AuditEntryRow';
import { PagedList } from '../../states/PagedList';
import { StatusMessage } from '../../ui';
import { WalletEntrySummary } from '../../wallet/WalletEntryRow';

export function CustomerWalletEntryList({ userId }: { userId: string }) {
  const navigation = useRootNavigation();
  const createOrderOpener = (orderId: string | null) =>
    orderId ? () => navigation.navigate('OperatorOrder', { orderId }) : undefined;
  return (
    <PagedList
      isGrouped
      query={useCustomerWalletEntries(userId)}
      getKey={(entry) => entry.id}
      renderItem={(entry) => (
        <WalletEntrySummary entry={entry} onPress={createOrderOpener(entry.orderId)} />
      )}
      emptyState={<EmptyHistoryMessage />}
    />
  );
}

export function CustomerOrderList({ userId }: { userId: string }) {
  const navigation = useRootNavigation();
  return (
    <PagedList
      isGrouped
      query={useCustomerOrders(userId)}
      getKey={(order) => order.id}
      renderItem={(order) => (
        <OrderRow
          order={order}
          title={order.salonName}
          detail={formatOrderContents(order)}
          onPress={() => navigation.navigate('OperatorOrder', { orderId: order.id })}
        />
      )}
      emptyState={<EmptyHistoryMessage />}
    />
  );
}

export function CustomerAuditEntryList({ userId }: { userId: string }) {
  return (
    <PagedList
      isGrouped
      query={useCustomerAuditEntries(userId)}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <AuditEntryRow entry={entry} />}
      emptyState={<EmptyHistoryMessage />}
    />
  );
}

function EmptyHistoryMessage() {
  const { t } = useTranslation();
  return (
    <StatusMessage
      illustration="receipt"
      title={t('operatorSupport.history.emptyTitle')}
      message={t('operatorSupport.history.emptyMessage')}
    />
  );
}
