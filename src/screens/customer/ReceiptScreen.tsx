import { useTranslation } from 'react-i18next';

import { OpenOrderCard } from '../../components/orders/OpenOrderCard';
import { OrderSkeleton } from '../../components/orders/OrderCard';
import { SalonOrderHeader } from '../../components/orders/OrderHeaders';
import { OrderOverview } from '../../components/orders/OrderOverview';
import { OrderStatusCard } from '../../components/orders/OrderStatusCard';
import { SplitOrderLinks } from '../../components/orders/SplitOrderLinks';
import { QueryContent } from '../../components/states/QueryContent';
import { Button, Screen, StackHeader } from '../../components/ui';
import { useOrder } from '../../hooks/queries/orders';
import type { RootScreenProps } from '../../types/navigation';

export function ReceiptScreen({ route, navigation }: RootScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const { orderId, isNewPayment = false } = route.params;
  const orderQuery = useOrder(orderId);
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
              <OpenOrderCard order={order} />
            ) : (
              <OrderStatusCard order={order} isNewPayment={isNewPayment} />
            )}
            <SplitOrderLinks order={order} routeName="Receipt" />
            <OrderOverview order={order} header={<SalonOrderHeader order={order} />} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
