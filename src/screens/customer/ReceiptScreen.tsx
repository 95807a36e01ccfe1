import { useTranslation } from 'react-i18next';

import { SalonBillHeader } from '../../components/orders/BillHeaders';
import { OpenBillCard } from '../../components/orders/OpenBillCard';
import { OrderOverview } from '../../components/orders/OrderOverview';
import { OrderSkeleton } from '../../components/orders/OrderSkeleton';
import { OrderStatusCard } from '../../components/orders/OrderStatusCard';
import { SplitBillLinks } from '../../components/orders/SplitBillLinks';
import { QueryContent } from '../../components/states/QueryContent';
import { Button, Screen, StackHeader } from '../../components/ui';
import { useOrder } from '../../hooks/orders';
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
              <OpenBillCard order={order} />
            ) : (
              <OrderStatusCard order={order} isNewPayment={isNewPayment} />
            )}
            <SplitBillLinks order={order} routeName="Receipt" />
            <OrderOverview order={order} header={<SalonBillHeader order={order} />} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
