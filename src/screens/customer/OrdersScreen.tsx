import { useTranslation } from 'react-i18next';

import { formatOrderContents } from '../../components/orders/orderLabels';
import { OrderRow } from '../../components/orders/OrderRow';
import { PagedList } from '../../components/states/PagedList';
import { Screen, StatusMessage } from '../../components/ui';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useMyOrders } from '../../hooks/queries/orders';

export function OrdersScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const ordersQuery = useMyOrders();

  return (
    <Screen isScrollable={false}>
      <PagedList
        isGrouped
        query={ordersQuery}
        getKey={(order) => order.id}
        renderItem={(order) => (
          <OrderRow
            order={order}
            title={order.salonName}
            detail={formatOrderContents(order)}
            onPress={() =>
              navigation.navigate(order.status === 'open' ? 'Pay' : 'Receipt', {
                orderId: order.id,
              })
            }
          />
        )}
        emptyState={
          <StatusMessage
            illustration="receipt"
            title={t('orders.empty.title')}
            message={t('orders.empty.message')}
            action={{
              label: t('orders.empty.action'),
              onPress: () => navigation.navigate('CustomerTabs', { screen: 'Nearby' }),
            }}
          />
        }
      />
    </Screen>
  );
}
