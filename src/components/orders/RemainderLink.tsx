import { useTranslation } from 'react-i18next';

import { formatOrderContents } from './orderLabels';
import { OrderRow } from './OrderRow';
import { useOrder } from '../../hooks/orders';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { ListRow, RowGroup } from '../ui';

interface RemainderLinkProps {
  orderId: string;
  routeName: 'Receipt' | 'BillDetail';
}

/** Shows and opens the order that holds the lines a service card did not pay. */
export function RemainderLink({ orderId, routeName }: RemainderLinkProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const order = useOrder(orderId).data;
  const rowProps = {
    title: t('orders.details.remainder'),
    onPress: () => navigation.replace(routeName, { orderId }),
  };
  return (
    <RowGroup>
      {order ? (
        <OrderRow order={order} detail={formatOrderContents(order)} {...rowProps} />
      ) : (
        <ListRow icon="receipt-outline" {...rowProps} />
      )}
    </RowGroup>
  );
}
