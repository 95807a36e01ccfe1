import { useTranslation } from 'react-i18next';

import type { OrderResponse } from '../../../api/generated';
import { useDeclineOrder } from '../../../hooks/queries/payments';
import { ConfirmedActionButton } from '../../forms/ConfirmedActionButton';

export function DeclineButton({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const declineOrder = useDeclineOrder(order.id);
  return (
    <ConfirmedActionButton
      variant="dangerLink"
      label={t('pay.decline.action')}
      mutation={declineOrder}
      confirmation={{
        title: t('pay.decline.title'),
        message: t('pay.decline.message', { salonName: order.salonName }),
        confirmLabel: t('pay.decline.confirm'),
        cancelLabel: t('orders.keepOrder'),
      }}
    />
  );
}
