import { useTranslation } from 'react-i18next';

import { SalonOrderRow } from '../../components/orders/OrderRow';
import { BranchChips } from '../../components/reports/BranchChips';
import { PagedList } from '../../components/states/PagedList';
import { Screen, StackHeader, StatusMessage } from '../../components/ui';
import { useSalonOrders } from '../../hooks/queries/orders';
import { useBranchFilter } from '../../hooks/queries/selectedBranch';

export function UnpaidOrdersScreen() {
  const { t } = useTranslation();
  const [branchId, setBranchId] = useBranchFilter();
  const ordersQuery = useSalonOrders({ branchId, status: 'open' });

  return (
    <Screen header={<StackHeader title={t('checkout.unpaid.title')} />} isScrollable={false}>
      <PagedList
        isGrouped
        query={ordersQuery}
        header={<BranchChips allowsAllBranches value={branchId} onChange={setBranchId} />}
        getKey={(order) => order.id}
        renderItem={(order) => <SalonOrderRow order={order} />}
        emptyState={
          <StatusMessage
            icon="checkmark-done-outline"
            tone="success"
            title={t('checkout.unpaid.emptyTitle')}
            message={t('checkout.unpaid.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
