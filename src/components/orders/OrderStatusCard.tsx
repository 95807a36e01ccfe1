import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { formatOrderAmount, formatOrderStatus } from './orderLabels';
import type { OrderResponse } from '../../api/generated';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { i18n } from '../../i18n';
import { durations, sizes } from '../../theme';
import { formatMoney } from '../../utils/currency';
import { Badge, Column, GradientCard, IconCircle, Text } from '../ui';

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
  const { gradient, icon } = STATUS_APPEARANCES[status];
  useSuccessFeedback(
    isNewPayment,
    t('orders.receipt.announcement', { amount: formatOrderAmount(order) }),
  );

  return (
    <GradientCard gradient={gradient}>
      <Column accessible align="center" gap="sm">
        {/* The key replays the animation when the status changes. */}
        <Animated.View key={status} entering={ZoomIn.delay(durations.short).springify()}>
          <IconCircle icon={icon} tone="onGradient" size={sizes.header} />
        </Animated.View>
        <Column>
          <Text variant="section" color="onPrimary" align="center">
            {formatOrderStatus(order)}
          </Text>
          <Text variant="amount" color="onPrimary" align="center">
            {formatOrderAmount(order, status === 'refunded' ? order.refundedCents : undefined)}
          </Text>
          <Text color="onGradientMuted" align="center">
            {formatCaption(order)}
          </Text>
        </Column>
        {status === 'paid' && savingsCents > 0 && (
          <Badge
            tone="onGradient"
            label={t('orders.receipt.saved', { amount: formatMoney(savingsCents) })}
          />
        )}
      </Column>
    </GradientCard>
  );
}

function formatCaption({ paidBy, status, isGuest }: OrderResponse): string {
  if (paidBy) return i18n.t(`orders.source.${paidBy}`);
  if (status === 'cancelled') return i18n.t('orders.receipt.notCharged');
  return i18n.t(isGuest ? 'orders.receipt.awaitingCounter' : 'orders.receipt.awaitingPhone');
}
