import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderResponse } from '../../api/generated';
import { ClosedOrderActions } from '../../components/orders/checkout/ClosedOrderActions';
import { GuestCardList } from '../../components/orders/checkout/GuestCardList';
import { OpenOrderActions } from '../../components/orders/checkout/OpenOrderActions';
import { OrderSkeleton } from '../../components/orders/OrderCard';
import { CustomerOrderHeader } from '../../components/orders/OrderHeaders';
import { OrderOverview } from '../../components/orders/OrderOverview';
import { OrderStatusCard } from '../../components/orders/OrderStatusCard';
import { SplitOrderLinks } from '../../components/orders/SplitOrderLinks';
import { LiveBadge } from '../../components/states/LiveBadge';
import { QueryContent } from '../../components/states/QueryContent';
import { Banner, Screen, StackHeader } from '../../components/ui';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useOrder } from '../../hooks/queries/orders';
import type { RootScreenProps } from '../../types/navigation';

export function OrderDetailScreen({ route }: RootScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const orderQuery = useOrder(route.params.orderId);
  const isOpen = orderQuery.data?.status === 'open';
  const OrderActions = isOpen ? OpenOrderActions : ClosedOrderActions;

  return (
    <Screen
      header={<StackHeader title={t('checkout.order.title')} trailing={isOpen && <LiveBadge />} />}
      footer={orderQuery.data && <OrderActions order={orderQuery.data} />}
      onRefresh={orderQuery.refetch}
    >
      <QueryContent query={orderQuery} skeleton={<OrderSkeleton />}>
        {(order) => <OrderContent key={order.id} order={order} />}
      </QueryContent>
    </Screen>
  );
}

function OrderContent({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [initialStatus] = useState(order.status);
  const isNewPayment = initialStatus === 'open' && order.status === 'paid';

  return (
    <>
      <OrderStatusCard order={order} isNewPayment={isNewPayment} />
      {order.refundBlockedAt && (
        <Banner tone="warning" message={t('checkout.order.refundBlocked')} />
      )}
      {order.status === 'open' && order.isGuest && <GuestCardList order={order} />}
      <SplitOrderLinks order={order} routeName="OrderDetail" />
      <OrderOverview
        order={order}
        header={
          <CustomerOrderHeader
            {...order}
            onPress={() => navigation.navigate('MemberDetail', { userId: order.userId })}
          />
        }
      />
    </>
  );
}
