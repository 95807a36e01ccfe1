import { useTranslation } from 'react-i18next';

import type { BlockedRefundResponse } from '../../api/generated';
import { useRefundOrder } from '../../hooks/queries/payments';
import { showSuccessToast } from '../../services/toasts';
import { formatMoney } from '../../utils/currency';
import { ConfirmSheet } from '../forms/ConfirmSheet';

interface BlockedRefundSheetProps {
  refund: BlockedRefundResponse;
  onClose: () => void;
}

export function BlockedRefundSheet({ refund, onClose }: BlockedRefundSheetProps) {
  const { t } = useTranslation();
  const refundOrder = useRefundOrder(refund.orderId);
  const { customerName, salonName, reason } = refund;
  const amount = formatMoney(refund.amountCents);

  const onSuccess = () => {
    onClose();
    showSuccessToast(t('operator.blockedRefunds.done', { amount }));
  };

  return (
    <ConfirmSheet
      title={t('operator.blockedRefunds.confirmTitle', { customerName })}
      message={t('operator.blockedRefunds.confirmMessage', { amount, salonName })}
      confirmLabel={t('operator.blockedRefunds.confirm', { amount })}
      isLoading={refundOrder.isPending}
      errorMessage={refundOrder.error?.message}
      onConfirm={() => refundOrder.mutate(reason, { onSuccess })}
      onClose={onClose}
    />
  );
}
