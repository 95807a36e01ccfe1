import { useTranslation } from 'react-i18next';

import { formatOrderAmount, formatOrderStatus } from './orderLabels';
import type { OrderResponse } from '../../api/generated';
import { useSuccessFeedback } from '../../hooks/device/useSuccessFeedback';
import { i18n } from '../../i18n';
import { formatMoney } from '../../utils/currency';
import { ResultCard } from '../domain/ResultCard';
import { Badge } from '../ui';

const STATUS_APPEARANCES = {
  open: { gradient: 'card', icon: 'hourglass-outline' },
  paid: { gradient: 'called', icon: 'checkmark' },
  cancelled: { gradient: 'inactive', icon: 'close' },
  refunded: { gradient: 'inactive', icon: 'return-up-back' },
} as const;

interface OrderStatusCardProps {
  order: OrderResponse;
  /** Plays a haptic and announces the payment. */
  isNewPayment: boolean;
}

export function OrderStatusCard({ order, isNewPayment }: OrderStatusCardProps) {
  const { t } = useTranslation();
  const { status, savingsCents } = order;
  useSuccessFeedback(
    isNewPayment,
    t('orders.receipt.announcement', { amount: formatOrderAmount(order) }),
  );

  return (
    <ResultCard
      {...STATUS_APPEARANCES[status]}
      title={formatOrderStatus(order)}
      amount={formatOrderAmount(order, status === 'refunded' ? order.refundedCents : undefined)}
      caption={formatCaption(order)}
    >
      {status === 'paid' && savingsCents > 0 && (
        <Badge
          tone="onGradient"
          label={t('orders.receipt.saved', { amount: formatMoney(savingsCents) })}
        />
      )}
    </ResultCard>
  );
}

function formatCaption({ paidBy, status, isGuest }: OrderResponse): string {
  if (paidBy) return i18n.t(`orders.source.${paidBy}`);
  if (status === 'cancelled') return i18n.t('orders.receipt.notCharged');
  return i18n.t(isGuest ? 'orders.receipt.awaitingCounter' : 'orders.receipt.awaitingPhone');
}
