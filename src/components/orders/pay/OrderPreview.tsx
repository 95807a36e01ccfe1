import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatSourceName } from './paymentOptions';
import type { OrderResponse, PaymentOption } from '../../../api/generated';
import { spacing } from '../../../theme';
import { formatMoney } from '../../../utils/currency';
import { Badge, Paper, Row, Text } from '../../ui';
import { formatOrderStatus } from '../orderLabels';
import { PaperRows, PaperSalonRow } from '../receipt/PaperSections';
import { listLineRows } from '../receipt/receiptContent';
import type { Tip } from '../useTip';

interface OrderPreviewProps {
  order: OrderResponse;
  option: PaymentOption | undefined;
  tip: Tip;
}

/** The open order, with the total that paying by `option` would give. */
export function OrderPreview({ order, option, tip }: OrderPreviewProps) {
  const { t } = useTranslation();
  const rows = listLineRows(order);
  if (option && option.paidBy !== 'balance') {
    rows.push({
      variant: 'deduction',
      label: formatSourceName(option),
      value: formatMoney(-option.deductionCents),
    });
  }
  if (tip.cents > 0) {
    rows.push({
      variant: 'line',
      label: t('orders.tip.title'),
      detail: tip.stylist?.staffName,
      value: formatMoney(tip.cents),
    });
  }
  const total = formatMoney((option ?? order).totalCents + tip.cents);
  const totalLabel = t(option?.card ? 'pay.leftToPay' : 'orders.total');

  return (
    <Paper>
      <Row wrap lineGap="none" justify="space-between" style={styles.amount}>
        <Text variant="amount">{option?.card ? t('orders.visits', { count: 1 }) : total}</Text>
        <Badge tone="warning" label={formatOrderStatus(order)} />
      </Row>
      <PaperSalonRow order={order} />
      <PaperRows rows={rows} />
      <PaperRows rows={[{ variant: 'total', label: totalLabel, value: total }]} />
    </Paper>
  );
}

const styles = StyleSheet.create({
  amount: { paddingVertical: spacing.xs },
});
