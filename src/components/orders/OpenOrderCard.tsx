import { useTranslation } from 'react-i18next';

import { formatOrderAmount, formatOrderContents } from './orderLabels';
import type { OrderResponse } from '../../api/generated';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { joinDetails } from '../../utils/text';
import { Badge, ListRow, RowGroup } from '../ui';

export function OpenOrderCard({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="receipt-outline"
        iconTone="warning"
        title={t('orders.openOrder.title', { amount: formatOrderAmount(order) })}
        subtitle={joinDetails(order.salonName, formatOrderContents(order))}
        subtitleLineCount={2}
        trailing={<Badge tone="primary" label={t('orders.openOrder.action')} />}
        onPress={() => navigation.navigate('Pay', { orderId: order.id })}
      />
    </RowGroup>
  );
}
