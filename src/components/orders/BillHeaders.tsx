import { useTranslation } from 'react-i18next';

import type { OrderResponse } from '../../api/generated';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { SalonPhoto } from '../domain/SalonPhoto';
import { InitialsCircle, ListRow } from '../ui';

/** Tells the customer who a bill is from. */
export function SalonBillHeader({ order }: { order: OrderResponse }) {
  return (
    <ListRow
      leading={<SalonPhoto salonName={order.salonName} photoUrl={order.coverUrl} />}
      title={joinDetails(order.salonName, order.branchName)}
      subtitle={formatDateTime(order.createdAt)}
    />
  );
}

type CustomerBillHeaderProps = Pick<OrderResponse, 'customerName' | 'isGuest' | 'branchName'> & {
  onPress?: () => void;
};

/** Tells staff who a bill is for. */
export function CustomerBillHeader({
  customerName,
  isGuest,
  branchName,
  onPress,
}: CustomerBillHeaderProps) {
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
