import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatOrderAmount,
  formatOrderContents,
  formatOrderStatus,
  formatPartialRefund,
  isPartlyRefunded,
} from './orderLabels';
import type { OrderResponse } from '../../api/generated';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { tones } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { CATEGORY_ICONS } from '../domain/categoryIcons';
import { Avatar, Column, type IconName, ListRow, Text } from '../ui';

const STATUS_TONES = {
  open: 'warning',
  paid: 'accent',
  cancelled: 'neutral',
  refunded: 'neutral',
} as const;

interface OrderRowProps {
  order: OrderResponse;
  title: string;
  /** Shown above the order's time. */
  detail: string;
  /** Replaces the order's icon. */
  leading?: ReactNode;
  onPress?: () => void;
}

export function OrderRow({ order, title, detail, leading, onPress }: OrderRowProps) {
  const { t } = useTranslation();
  const tone = STATUS_TONES[order.status];
  const subtitleLines = [detail, formatDateTime(order.paidAt ?? order.createdAt, order.timeZone)];
  if (isPartlyRefunded(order)) subtitleLines.push(formatPartialRefund(order));
  return (
    <ListRow
      icon={leading ? undefined : getOrderIcon(order)}
      leading={leading}
      iconTone={tone}
      title={title}
      subtitle={subtitleLines.join('\n')}
      onPress={onPress}
      trailing={
        <Column align="flex-end">
          <Text variant="cardTitle" color={tone === 'neutral' ? 'textMuted' : 'text'}>
            {formatOrderAmount(order)}
          </Text>
          {order.status === 'paid' && order.paidBy ? (
            <Text variant="secondary">
              {order.counterMethod
                ? t(`common.counterMethod.${order.counterMethod}`)
                : t(`orders.shortSource.${order.paidBy}`)}
            </Text>
          ) : (
            <Text variant="label" color={tones[tone].text}>
              {formatOrderStatus(order)}
            </Text>
          )}
        </Column>
      }
    />
  );
}

function getOrderIcon({ status, kind, lines: [firstLine] }: OrderResponse): IconName {
  if (status === 'refunded') return 'return-up-back-outline';
  if (kind === 'card_sale') return 'albums-outline';
  return status === 'paid' && firstLine?.category
    ? CATEGORY_ICONS[firstLine.category]
    : 'receipt-outline';
}

export function SalonOrderRow({ order }: { order: OrderResponse }) {
  const navigation = useRootNavigation();
  return (
    <OrderRow
      order={order}
      leading={<Avatar personId={order.userId} name={order.customerName} />}
      title={order.customerName}
      detail={formatOrderContents(order)}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    />
  );
}
