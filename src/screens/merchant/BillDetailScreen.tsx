import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderResponse } from '../../api/generated';
import { ClosedBillActions } from '../../components/checkout/ClosedBillActions';
import { GuestCardList } from '../../components/checkout/GuestCardList';
import { OpenBillActions } from '../../components/checkout/OpenBillActions';
import { CustomerBillHeader } from '../../components/orders/BillHeaders';
import { OrderOverview } from '../../components/orders/OrderOverview';
import { OrderSkeleton } from '../../components/orders/OrderSkeleton';
import { OrderStatusCard } from '../../components/orders/OrderStatusCard';
import { SplitBillLinks } from '../../components/orders/SplitBillLinks';
import { LiveBadge } from '../../components/states/LiveBadge';
import { QueryContent } from '../../components/states/QueryContent';
import { Banner, Screen, StackHeader } from '../../components/ui';
import { useOrder } from '../../hooks/orders';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { RootScreenProps } from '../../types/navigation';

export function BillDetailScreen({ route }: RootScreenProps<'BillDetail'>) {
  const { t } = useTranslation();
  const orderQuery = useOrder(route.params.orderId);
  const isOpen = orderQuery.data?.status === 'open';
  const BillActions = isOpen ? OpenBillActions : ClosedBillActions;

  return (
    <Screen
      header={<StackHeader title={t('checkout.bill.title')} trailing={isOpen && <LiveBadge />} />}
      footer={orderQuery.data && <BillActions order={orderQuery.data} />}
      onRefresh={orderQuery.refetch}
    >
      <QueryContent query={orderQuery} skeleton={<OrderSkeleton />}>
        {(order) => <BillContent key={order.id} order={order} />}
      </QueryContent>
    </Screen>
  );
}

function BillContent({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [initialStatus] = useState(order.status);
  const isNewPayment = initialStatus === 'open' && order.status === 'paid';

  return (
    <>
      <OrderStatusCard order={order} isNewPayment={isNewPayment} />
      {order.refundBlockedAt && (
        <Banner tone="warning" message={t('checkout.bill.refundBlocked')} />
      )}
      {order.status === 'open' && order.isGuest && <GuestCardList order={order} />}
      <SplitBillLinks order={order} routeName="BillDetail" />
      <OrderOverview
        order={order}
        header={
          <CustomerBillHeader
            {...order}
            onPress={() => navigation.navigate('MemberDetail', { userId: order.userId })}
          />
        }
      />
    </>
  );
}
