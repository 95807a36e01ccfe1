import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderResponse } from '../../api/generated';
import { GuestCardList } from '../../components/checkout/GuestCardList';
import { OpenBillActions } from '../../components/checkout/OpenBillActions';
import { RefundButton } from '../../components/checkout/RefundButton';
import { CustomerBillHeader } from '../../components/orders/BillHeaders';
import { formatOrderAmount } from '../../components/orders/orderLabels';
import { OrderOverview } from '../../components/orders/OrderOverview';
import { OrderSkeleton } from '../../components/orders/OrderSkeleton';
import { OrderStatusCard } from '../../components/orders/OrderStatusCard';
import { RemainderLink } from '../../components/orders/RemainderLink';
import { LiveBadge } from '../../components/states/LiveBadge';
import { QueryContent } from '../../components/states/QueryContent';
import { Banner, Button, Screen, StackHeader } from '../../components/ui';
import { useOrder } from '../../hooks/orders';
import { usePaymentFeedback } from '../../hooks/usePaymentFeedback';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { RootScreenProps } from '../../types/navigation';

export function BillDetailScreen({ route, navigation }: RootScreenProps<'BillDetail'>) {
  const { t } = useTranslation();
  const orderQuery = useOrder(route.params.orderId);
  const openOrder = orderQuery.data?.status === 'open' ? orderQuery.data : undefined;

  return (
    <Screen
      header={
        <StackHeader title={t('checkout.bill.title')} trailing={openOrder && <LiveBadge />} />
      }
      footer={
        openOrder ? (
          <OpenBillActions order={openOrder} />
        ) : (
          orderQuery.data && <Button label={t('common.done')} onPress={navigation.goBack} />
        )
      }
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
  usePaymentFeedback(isNewPayment ? formatOrderAmount(order) : null);

  return (
    <>
      <OrderStatusCard order={order} />
      {order.refundBlockedAt && (
        <Banner tone="warning" message={t('checkout.bill.refundBlocked')} />
      )}
      {order.status === 'open' && order.isGuest && <GuestCardList order={order} />}
      {order.remainderOrderId && (
        <RemainderLink orderId={order.remainderOrderId} routeName="BillDetail" />
      )}
      <OrderOverview
        order={order}
        header={
          <CustomerBillHeader
            {...order}
            onPress={() => navigation.navigate('MemberDetail', { userId: order.userId })}
          />
        }
      />
      {order.status === 'paid' && <RefundButton order={order} />}
    </>
  );
}
