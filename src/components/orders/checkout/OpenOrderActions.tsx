import { useTranslation } from 'react-i18next';

import type { OrderResponse } from '../../../api/generated';
import { useCancelOrder } from '../../../hooks/queries/checkout';
import { useRecordCounterPayment } from '../../../hooks/queries/payments';
import { formatMoney } from '../../../utils/currency';
import { ConfirmedActionButton } from '../../forms/ConfirmedActionButton';
import { Column } from '../../ui';

export function OpenOrderActions({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const recordCounterPayment = useRecordCounterPayment(order.id);
  const cancelOrder = useCancelOrder(order.id);
  const amount = formatMoney(order.standardTotalCents);

  return (
    <Column gap="xs">
      <ConfirmedActionButton
        variant={order.isGuest ? 'primary' : 'secondary'}
        icon="cash-outline"
        label={t('checkout.counter.action', { amount })}
        mutation={recordCounterPayment}
        confirmation={{
          title: t('checkout.counter.title', { amount }),
          message: t('checkout.counter.message'),
          confirmLabel: t('checkout.counter.confirm'),
          variant: 'primary',
        }}
      />
      <ConfirmedActionButton
        variant="dangerLink"
        label={t('checkout.cancel.action')}
        mutation={cancelOrder}
        confirmation={{
          title: t('checkout.cancel.title'),
          message: t('checkout.cancel.message', { name: order.customerName }),
          confirmLabel: t('checkout.cancel.action'),
          cancelLabel: t('orders.keepOrder'),
        }}
      />
    </Column>
  );
}
