import { useTranslation } from 'react-i18next';

import type { OrderResponse } from '../../api/generated';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { SalonPhoto } from '../domain/SalonPhoto';
import { InitialsCircle, ListRow } from '../ui';

/** Tells the customer who an order is from. */
export function SalonOrderHeader({ order }: { order: OrderResponse }) {
  return (
    <ListRow
      leading={<SalonPhoto salonName={order.salonName} photoUrl={order.coverUrl} />}
      title={joinDetails(order.salonName, order.branchName)}
      subtitle={formatDateTime(order.createdAt)}
    />
  );
}

type CustomerOrderHeaderProps = Pick<OrderResponse, 'customerName' | 'isGuest' | 'branchName'> & {
  onPress?: () => void;
};

/** Tells staff who an order is for. */
export function CustomerOrderHeader({
  customerName,
  isGuest,
  branchName,
  onPress,
}: CustomerOrderHeaderProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<InitialsCircle name={customerName} tone="primary" />}
      title={customerName}
      subtitle={joinDetails(t(isGuest ? 'members.guest' : 'members.accountHolder'), branchName)}
      onPress={onPress}
    />
  );
}
