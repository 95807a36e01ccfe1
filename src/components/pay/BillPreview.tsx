import { useTranslation } from 'react-i18next';

import { formatSourceName } from './paymentOptions';
import type { OrderResponse, PaymentOption } from '../../api/generated';
import { formatMoney } from '../../utils/currency';
import { SummaryRow } from '../domain/SummaryRow';
import { BillCard } from '../orders/BillCard';
import { SalonBillHeader } from '../orders/BillHeaders';

interface BillPreviewProps {
  order: OrderResponse;
  option: PaymentOption | undefined;
}

/** The open bill, with the total that paying by `option` would give. */
export function BillPreview({ order, option }: BillPreviewProps) {
  const { t } = useTranslation();
  return (
    <BillCard order={order} header={<SalonBillHeader order={order} />}>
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
    </BillCard>
  );
}
