import type { OrderResponse } from '../../api/generated';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatOrderContents } from '../orders/orderLabels';
import { OrderRow } from '../orders/OrderRow';

export function SalonOrderRow({ order }: { order: OrderResponse }) {
  const navigation = useRootNavigation();
  return (
    <OrderRow
      order={order}
      title={order.customerName}
      detail={formatOrderContents(order)}
      onPress={() => navigation.navigate('BillDetail', { orderId: order.id })}
    />
  );
}
