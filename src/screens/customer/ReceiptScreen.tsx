import { useTranslation } from 'react-i18next';

import type { OrderResponse } from '../../api/generated';
import { SupportEmailLink } from '../../components/domain/OperatorLinks';
import { OrderReceipt } from '../../components/orders/receipt/OrderReceipt';
import { ShareReceiptButton } from '../../components/orders/receipt/ShareReceiptButton';
import { SplitOrderLinks } from '../../components/orders/SplitOrderLinks';
import { ReceiptVisitNotes } from '../../components/orders/visitNotes/ReceiptVisitNotes';
import { QueryContent } from '../../components/states/QueryContent';
import { Badge, Button, PaperSkeleton, Screen, StackHeader } from '../../components/ui';
import { useOrder } from '../../hooks/queries/orders';
import { useSummary } from '../../hooks/queries/summary';
import { i18n } from '../../i18n';
import type { RootScreenProps } from '../../types/navigation';
import { formatMoney } from '../../utils/currency';
import { joinDetails } from '../../utils/text';

export function ReceiptScreen({ route, navigation }: RootScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const { orderId, isNewPayment = false } = route.params;
  const orderQuery = useOrder(orderId);
  const paidOrder = orderQuery.data?.paidAt ? orderQuery.data : undefined;
  const isNeverPaid = orderQuery.data?.paidAt === null;
  const footer =
    orderQuery.data?.status === 'open' ? (
      <Button
        label={t('orders.openOrder.action')}
        onPress={() => navigation.replace('Pay', { orderId })}
      />
    ) : (
      isNewPayment && <Button label={t('common.done')} onPress={navigation.goBack} />
    );

  return (
    <Screen
      header={
        <StackHeader
          title={t(isNeverPaid ? 'pay.title' : 'orders.receipt.title')}
          trailing={paidOrder && <ShareReceiptButton order={paidOrder} />}
        />
      }
      footer={footer}
    >
      <QueryContent query={orderQuery} skeleton={<PaperSkeleton />}>
        {(order) => <ReceiptContent order={order} isNewPayment={isNewPayment} />}
      </QueryContent>
    </Screen>
  );
}

function ReceiptContent({ order, isNewPayment }: { order: OrderResponse; isNewPayment: boolean }) {
  const { t } = useTranslation();
  const balanceCents = useSummary().data?.balanceCents;
  const hasSavings = order.status === 'paid' && !order.refundedAt && order.savingsCents > 0;
  return (
    <>
      <OrderReceipt
        order={order}
        isNewPayment={isNewPayment}
        caption={formatOwnCaption(order, isNewPayment ? balanceCents : undefined)}
        badge={
          hasSavings && (
            <Badge
              tone="success"
              label={t('orders.receipt.saved', { amount: formatMoney(order.savingsCents) })}
            />
          )
        }
      />
      <ReceiptVisitNotes order={order} />
      <SplitOrderLinks order={order} routeName="Receipt" />
      {order.receiptNumber !== null && (
        <SupportEmailLink
          label={t('support.order.label')}
          subject={t('support.order.subject', {
            receiptNumber: order.receiptNumber,
            salonName: order.salonName,
          })}
          reference={order.id}
        />
      )}
    </>
  );
}

/** Returns the caption where it addresses the customer, and otherwise undefined. */
function formatOwnCaption({ status, paidBy }: OrderResponse, balanceCents: number | undefined) {
  if (status === 'open') return i18n.t('orders.receipt.awaitingOwnPayment');
  if (paidBy !== 'balance' && paidBy !== 'coupon_balance') return undefined;
  return joinDetails(
    i18n.t('orders.receipt.paidFromOwnBalance'),
    balanceCents !== undefined &&
      i18n.t('orders.receipt.balanceLeft', { amount: formatMoney(balanceCents) }),
  );
}
