import { useTranslation } from 'react-i18next';

import { formatSourceName } from './paymentOptions';
import type { OrderResponse, PaymentOption } from '../../../api/generated';
import { formatMoney } from '../../../utils/currency';
import { SummaryRow } from '../../domain/SummaryRow';
import { OrderCard } from '../OrderCard';
import { SalonOrderHeader } from '../OrderHeaders';

interface OrderPreviewProps {
  order: OrderResponse;
  option: PaymentOption | undefined;
}

/** The open order, with the total that paying by `option` would give. */
export function OrderPreview({ order, option }: OrderPreviewProps) {
  const { t } = useTranslation();
  return (
    <OrderCard order={order} header={<SalonOrderHeader order={order} />}>
      {option && option.paidBy !== 'balance' && (
        <SummaryRow
          variant="deduction"
          label={formatSourceName(option)}
          value={formatMoney(-option.deductionCents)}
        />
      )}
      <SummaryRow
        variant="total"
        label={t(option?.card ? 'pay.leftToPay' : 'orders.total')}
        value={formatMoney((option ?? order).totalCents)}
      />
    </OrderCard>
  );
}
