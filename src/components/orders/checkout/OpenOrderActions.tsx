import { useTranslation } from 'react-i18next';

import { CounterButtons } from './CounterButtons';
import type { OrderResponse } from '../../../api/generated';
import { useCancelOrder, useOrderPermissions } from '../../../hooks/queries/checkout';
import { useRecordCounterPayment } from '../../../hooks/queries/payments';
import { ConfirmedActionButton } from '../../forms/ConfirmedActionButton';
import { Column, Text } from '../../ui';

export function OpenOrderActions({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const permissions = useOrderPermissions(order).data;
  const recordCounterPayment = useRecordCounterPayment(order.id);
  const cancelOrder = useCancelOrder(order.id);

  return (
    <Column gap="xs">
      {permissions?.canTakePayment === false ? (
        <Text variant="secondary" align="center">
          {t(`checkout.counter.notAllowed.${order.kind}`)}
        </Text>
      ) : (
        <CounterButtons
          totalCents={order.standardTotalCents}
          tippableLines={order.kind === 'services' ? order.lines : []}
          isMainAction={order.isGuest}
          disabled={!permissions}
          mutation={recordCounterPayment}
          onConfirm={recordCounterPayment.mutate}
        />
      )}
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
