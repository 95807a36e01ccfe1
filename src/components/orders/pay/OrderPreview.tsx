import { useTranslation } from 'react-i18next';

import { formatSourceName } from './paymentOptions';
import type { OrderResponse, PaymentOption } from '../../../api/generated';
import { formatMoney } from '../../../utils/currency';
import { Paper } from '../../ui';
import { PaperRows, PaperSalonRow } from '../receipt/PaperSections';
import { listLineRows, type ReceiptRow } from '../receipt/receiptContent';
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
  const totalRow: ReceiptRow = {
    variant: 'total',
    label: t(option?.card ? 'pay.leftToPay' : 'orders.total'),
    value: formatMoney((option ?? order).totalCents + tip.cents),
  };

  return (
    <Paper>
      <PaperSalonRow order={order} />
      <PaperRows rows={rows} />
      <PaperRows rows={[totalRow]} />
    </Paper>
  );
}
