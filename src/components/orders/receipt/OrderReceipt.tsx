import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PaperRows, PaperSalonRow } from './PaperSections';
import {
  formatPaymentCaption,
  listLineRows,
  listRefundRows,
  listTotalRows,
} from './receiptContent';
import type { OrderRefundResponse, OrderResponse } from '../../../api/generated';
import { useSuccessFeedback } from '../../../hooks/device/useSuccessFeedback';
import { useOperatorName } from '../../../hooks/queries/settings';
import { spacing } from '../../../theme';
import { formatMoney } from '../../../utils/currency';
import { Badge, Banner, Column, IconCircle, Paper, Text } from '../../ui';
import {
  formatOrderAmount,
  formatOrderStatus,
  formatPartialRefund,
  isPartlyRefunded,
} from '../orderLabels';

const STATUS_APPEARANCES = {
  open: { tone: 'warning', icon: 'hourglass-outline' },
  paid: { tone: 'success', icon: 'checkmark' },
  cancelled: { tone: 'neutral', icon: 'close' },
  refunded: { tone: 'neutral', icon: 'return-up-back' },
} as const;

interface OrderReceiptProps {
  order: OrderResponse;
  /** Plays a haptic and announces the payment. */
  isNewPayment?: boolean;
  /** Defaults to how the order was paid. */
  caption?: string;
  /** Replaces the status badge. */
  badge?: ReactNode;
  /** Replaces the row that names the salon. */
  partyRow?: ReactElement;
}

/** An order in any status, drawn as paper. */
export function OrderReceipt({
  order,
  isNewPayment = false,
  caption = formatPaymentCaption(order),
  badge,
  partyRow,
}: OrderReceiptProps) {
  const { t } = useTranslation();
  const amount = formatOrderAmount(order);
  const latestRefund = order.refunds.at(-1);
  const refundRows = listRefundRows(order);
  useSuccessFeedback(isNewPayment, t('orders.receipt.announcement', { amount }));

  return (
    <>
      {latestRefund && <RefundBanner refund={latestRefund} />}
      <Paper>
        <Column align="center" gap="xs" style={styles.section}>
          <IconCircle {...STATUS_APPEARANCES[order.status]} />
          <Text variant="amount" align="center">
            {amount}
          </Text>
          <Text variant="secondary" align="center">
            {caption}
          </Text>
          {badge || <StatusBadge order={order} />}
        </Column>
        {partyRow ?? <PaperSalonRow order={order} />}
        <PaperRows rows={listLineRows(order)} />
        <PaperRows rows={listTotalRows(order)} />
        {refundRows.length > 0 && <PaperRows rows={refundRows} />}
        {order.branchAddress && (
          <Text variant="secondary" align="center" style={styles.section}>
            {order.branchAddress}
          </Text>
        )}
      </Paper>
    </>
  );
}

function StatusBadge({ order }: { order: OrderResponse }) {
  if (isPartlyRefunded(order)) return <Badge tone="neutral" label={formatPartialRefund(order)} />;
  return <Badge tone={STATUS_APPEARANCES[order.status].tone} label={formatOrderStatus(order)} />;
}

/** Explains a refund that is pending or declined. */
function RefundBanner({ refund }: { refund: OrderRefundResponse }) {
  const { t } = useTranslation();
  const operatorName = useOperatorName();
  if (refund.status === 'completed') return null;
  const values = {
    amount: formatMoney(refund.amountCents),
    reason: refund.declineReason ?? '',
    operatorName,
  };
  return (
    <Banner
      tone="warning"
      icon="return-up-back-outline"
      message={t(`orders.receipt.${refund.status}Refund`, values)}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.md },
});
