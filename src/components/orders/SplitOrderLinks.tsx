import { useTranslation } from 'react-i18next';

import { formatOrderContents } from './orderLabels';
import { OrderRow } from './OrderRow';
import type { OrderResponse } from '../../api/generated';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useOrder } from '../../hooks/queries/orders';
import { ListRow, RowGroup } from '../ui';

type OrderRouteName = 'Receipt' | 'OrderDetail';

/** Shows and opens the other parts of an order that a service card split. */
export function SplitOrderLinks({
  order,
  routeName,
}: {
  order: OrderResponse;
  routeName: OrderRouteName;
}) {
  const { t } = useTranslation();
  const { parentOrderId, remainderOrderId } = order;
  if (!parentOrderId && !remainderOrderId) return null;
  return (
    <RowGroup>
      {parentOrderId && (
        <OrderLink
          title={t('orders.details.parent')}
          orderId={parentOrderId}
          routeName={routeName}
        />
      )}
      {remainderOrderId && (
        <OrderLink
          title={t('orders.details.remainder')}
          orderId={remainderOrderId}
          routeName={routeName}
        />
      )}
    </RowGroup>
  );
}

interface OrderLinkProps {
  title: string;
  orderId: string;
  routeName: OrderRouteName;
}

function OrderLink({ title, orderId, routeName }: OrderLinkProps) {
  const navigation = useRootNavigation();
  const order = useOrder(orderId).data;
  const openOrder = () => navigation.replace(routeName, { orderId });
  return order ? (
    <OrderRow order={order} title={title} detail={formatOrderContents(order)} onPress={openOrder} />
  ) : (
    <ListRow icon="receipt-outline" title={title} onPress={openOrder} />
  );
}
