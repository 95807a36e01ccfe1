import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatOrderContents } from './orderLabels';
import { OrderRow } from './OrderRow';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useBranches } from '../../hooks/queries/branches';
import { useSalonOrders } from '../../hooks/queries/orders';
import { PagedList } from '../states/PagedList';
import { StatusMessage } from '../ui';

/** A member's orders at every branch. Only those of the viewer's own branches can be opened. */
export function MemberOrderList({ userId, header }: { userId: string; header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const ordersQuery = useSalonOrders({ userId });
  const assignedBranchIds = new Set(useBranches().data?.map((branch) => branch.id));

  return (
    <PagedList
      isGrouped
      query={ordersQuery}
      header={header}
      getKey={(order) => order.id}
      renderItem={(order) => (
        <OrderRow
          order={order}
          title={formatOrderContents(order)}
          detail={order.branchName}
          onPress={
            assignedBranchIds.has(order.branchId)
              ? () => navigation.navigate('OrderDetail', { orderId: order.id })
              : undefined
          }
        />
      )}
      emptyState={
        <StatusMessage
          illustration="receipt"
          title={t('orders.memberEmpty.title')}
          message={t('orders.memberEmpty.message')}
        />
      }
    />
  );
}
