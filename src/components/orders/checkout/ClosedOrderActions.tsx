import { useTranslation } from 'react-i18next';

import { NewOrderButton } from './NewOrderButton';
import type { OrderResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useOrder } from '../../../hooks/queries/orders';
import { Button, Row } from '../../ui';

export function ClosedOrderActions({ order }: { order: OrderResponse }) {
  return (
    <Row wrap gap="sm">
      {order.status !== 'paid' && <NewOrderButton isReplacement order={order} />}
      {order.remainderOrderId ? (
        <RemainderButton orderId={order.remainderOrderId} />
      ) : (
        <DoneButton />
      )}
    </Row>
  );
}

function DoneButton() {
  const { t } = useTranslation();
  return <Button grow label={t('common.done')} onPress={useRootNavigation().goBack} />;
}

/** Replaces Done while the lines that a service card did not cover are unpaid. */
function RemainderButton({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const remainder = useOrder(orderId).data;
  if (remainder && remainder.status !== 'open') return <DoneButton />;
  return (
    <Button
      grow
      label={t('checkout.order.openRemainder')}
      onPress={() => navigation.replace('OrderDetail', { orderId })}
    />
  );
}
