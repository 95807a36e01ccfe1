import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasStandardPrice } from './orderLabels';
import type { OrderLineResponse, OrderResponse } from '../../api/generated';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { PricePair } from '../domain/PricePair';
import { ListRow, RowGroup, Skeleton, SkeletonRows } from '../ui';

interface OrderCardProps {
  order: OrderResponse;
  header: ReactElement;
  /** `SummaryRow`s for the deduction and the total. */
  children: ReactNode;
}

export function OrderCard({ order, header, children }: OrderCardProps) {
  return (
    <RowGroup>
      {header}
      {order.lines.map((line) => (
        <OrderLine key={line.id} order={order} line={line} />
      ))}
      {children}
    </RowGroup>
  );
}

function OrderLine({ order, line }: { order: OrderResponse; line: OrderLineResponse }) {
  const { t } = useTranslation();
  const { cardUses, cardExpiresAt } = order;

  if (cardUses) {
    const validity = cardExpiresAt
      ? t('serviceCards.validUntil', { date: formatDate(cardExpiresAt) })
      : t('serviceCards.noExpiry');
    return (
      <ListRow
        title={t('orders.cardVisits', { count: cardUses })}
        subtitle={joinDetails(line.serviceName, validity)}
        trailing={<PricePair {...line} isStandardOnly />}
      />
    );
  }
  return (
    <ListRow
      title={line.serviceName}
      subtitle={t('orders.withStylist', { name: line.staffName })}
      trailing={<PricePair {...line} isStandardOnly={hasStandardPrice(order)} />}
    />
  );
}

const FIRST_CARD_HEIGHT = 200;

export function OrderSkeleton() {
  return (
    <>
      <Skeleton height={FIRST_CARD_HEIGHT} />
      <SkeletonRows rowCount={2} />
    </>
  );
}
