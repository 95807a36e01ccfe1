import { useTranslation } from 'react-i18next';

import { RefundButton } from './RefundButton';
import { useRefundAccess } from './useRefundAccess';
import type { OrderResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useOrder } from '../../../hooks/queries/orders';
import { useSelectedBranch } from '../../../hooks/queries/selectedBranch';
import { Button, Row, Text } from '../../ui';

export function ClosedOrderActions({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const refundAccess = useRefundAccess(order);
  return (
    <>
      {refundAccess === 'ownerOnly' && (
        <Text variant="secondary" align="center">
          {t('checkout.refund.ownerOnly')}
        </Text>
      )}
      <Row wrap gap="sm">
        {refundAccess === 'allowed' && <RefundButton order={order} />}
        {order.status === 'cancelled' && <NewOrderButton order={order} />}
        {order.remainderOrderId ? (
          <RemainderButton orderId={order.remainderOrderId} />
        ) : (
          <DoneButton />
        )}
      </Row>
    </>
  );
}

function DoneButton() {
  const { t } = useTranslation();
  return <Button grow label={t('common.done')} onPress={useRootNavigation().goBack} />;
}

/** A new order is created at the selected branch, so `order` must belong to it. */
function NewOrderButton({ order: { kind, branchId, userId } }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { branch } = useSelectedBranch();
  if (kind !== 'services' || branchId !== branch?.id) return null;
  return (
    <Button
      grow
      variant="secondary"
      label={t('checkout.newOrder.title')}
      onPress={() => navigation.replace('NewOrder', { userId })}
    />
  );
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
