import { useTranslation } from 'react-i18next';

import { RefundButton } from './RefundButton';
import type { OrderResponse } from '../../api/generated';
import { useEmployment } from '../../contexts/EmploymentContext';
import { useBranches } from '../../hooks/branches';
import { useOrder } from '../../hooks/orders';
import { useIsCashierFor } from '../../hooks/useIsCashierFor';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServerTime } from '../../hooks/useServerTime';
import { getBranchDay } from '../../utils/dateRanges';
import { Button, Row, Text } from '../ui';

const CLOCK_INTERVAL_MS = 60_000;

export function ClosedBillActions({ order }: { order: OrderResponse }) {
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

/** Replaces Done while the lines that a service card did not cover are unpaid. */
function RemainderButton({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const remainder = useOrder(orderId).data;
  if (remainder && remainder.status !== 'open') return <DoneButton />;
  return (
    <Button
      grow
      label={t('checkout.bill.openRemainder')}
      onPress={() => navigation.replace('BillDetail', { orderId })}
    />
  );
}

function useRefundAccess({ status, paidAt, userId, branchId }: OrderResponse) {
  const { isOwner } = useEmployment();
  const isCashier = useIsCashierFor(userId);
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const timeZone = useBranches().data?.find(({ id }) => id === branchId)?.timeZone;
  if (!isCashier || status !== 'paid' || !paidAt) return 'none';

  const isPaidToday = getBranchDay(Date.parse(paidAt), timeZone) >= getBranchDay(now, timeZone);
  return isOwner || isPaidToday ? 'allowed' : 'ownerOnly';
}
