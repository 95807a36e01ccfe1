import { useTranslation } from 'react-i18next';

import type { OrderResponse } from '../../../api/generated';
import { useDeclineRefund, useOperatorRefund } from '../../../hooks/queries/support';
import { formatMoney } from '../../../utils/currency';
import { ConfirmWithReasonSheet } from '../../forms/ConfirmWithReasonSheet';

interface OperatorRefundSheetProps {
  order: OrderResponse;
  /** The salon's reason, when its refund waits for the operator. */
  pendingReason?: string;
  onClose: () => void;
}

export function OperatorRefundSheet({ order, pendingReason, onClose }: OperatorRefundSheetProps) {
  const { t } = useTranslation();
  const refundOrder = useOperatorRefund(order.id);
  const { customerName, salonName, refundableCents } = order;
  const source = order.paidBy === 'service_card' ? 'serviceCard' : 'balance';
  const amount = formatMoney(refundableCents);

  return (
    <ConfirmWithReasonSheet
      title={t('operatorSupport.refund.title', { customerName })}
      message={t(`operatorSupport.refund.${source}.message`, { amount, salonName })}
      presets={
        pendingReason
          ? [pendingReason]
          : t('operatorSupport.refund.reasons', { returnObjects: true })
      }
      defaultReason={pendingReason}
      confirmLabel={t(`operatorSupport.refund.${source}.confirm`, { amount })}
      successMessage={({ refunds }: OrderResponse) =>
        t(`operatorSupport.refund.${source}.done`, {
          amount: formatMoney(refunds.at(-1)?.amountCents ?? 0),
        })
      }
      onConfirm={(reason) =>
        refundOrder.mutateAsync({ reason, expectedAmountCents: refundableCents })
      }
      onClose={onClose}
    />
  );
}

interface DeclineRefundSheetProps {
  refundId: string;
  onClose: () => void;
}

export function DeclineRefundSheet({ refundId, onClose }: DeclineRefundSheetProps) {
  const { t } = useTranslation();
  const declineRefund = useDeclineRefund(refundId);
  return (
    <ConfirmWithReasonSheet
      title={t('operatorSupport.declineRefund.title')}
      message={t('operatorSupport.declineRefund.message')}
      presets={t('operatorSupport.declineRefund.reasons', { returnObjects: true })}
      confirmLabel={t('operatorSupport.declineRefund.confirm')}
      successMessage={t('operatorSupport.declineRefund.done')}
      onConfirm={declineRefund.mutateAsync}
      onClose={onClose}
    />
  );
}
