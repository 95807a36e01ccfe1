import { useTranslation } from 'react-i18next';

import { SalonBillHeader } from '../../components/orders/BillHeaders';
import { OpenBillCard } from '../../components/orders/OpenBillCard';
import { formatOrderAmount } from '../../components/orders/orderLabels';
import { OrderOverview } from '../../components/orders/OrderOverview';
import { OrderSkeleton } from '../../components/orders/OrderSkeleton';
import { OrderStatusCard } from '../../components/orders/OrderStatusCard';
import { RemainderLink } from '../../components/orders/RemainderLink';
import { QueryContent } from '../../components/states/QueryContent';
import { Button, Screen, StackHeader } from '../../components/ui';
import { useOrder } from '../../hooks/orders';
import { usePaymentFeedback } from '../../hooks/usePaymentFeedback';
import type { RootScreenProps } from '../../types/navigation';

export function ReceiptScreen({ route, navigation }: RootScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const { orderId, isNewPayment } = route.params;
  const orderQuery = useOrder(orderId);
  usePaymentFeedback(isNewPayment && orderQuery.data ? formatOrderAmount(orderQuery.data) : null);
  const isNeverPaid = orderQuery.data?.paidAt === null;

  return (
    <Screen
      header={<StackHeader title={t(isNeverPaid ? 'pay.title' : 'orders.receipt.title')} />}
      footer={isNewPayment && <Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <QueryContent query={orderQuery} skeleton={<OrderSkeleton />}>
        {(order) => (
          <>
            {order.status === 'open' ? (
              <OpenBillCard order={order} />
            ) : (
              <OrderStatusCard order={order} />
            )}
            {order.remainderOrderId && (
              <RemainderLink orderId={order.remainderOrderId} routeName="Receipt" />
            )}
            <OrderOverview order={order} header={<SalonBillHeader order={order} />} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
