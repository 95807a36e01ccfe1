import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderCard } from './OrderCard';
import { getDisplayedTotalCents } from './orderLabels';
import type { OrderResponse } from '../../api/generated';
import { formatMoney } from '../../utils/currency';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { SummaryRow } from '../domain/SummaryRow';
import { RowGroup } from '../ui';

const REFERENCE_LENGTH = 8;

/** The lines, total and history of an order, for its receipt and for staff. */
export function OrderOverview({ order, header }: { order: OrderResponse; header: ReactElement }) {
  const { t } = useTranslation();
  const { couponTitle, paidAt, refundedAt, refundReason, cardUsesLeft } = order;
  const coveredLine = order.paidBy === 'service_card' ? order.lines[0] : undefined;

  return (
    <>
      <OrderCard order={order} header={header}>
        {couponTitle && (
          <SummaryRow
            variant="deduction"
            label={joinDetails(t('orders.shortSource.coupon_balance'), couponTitle)}
            value={formatMoney(-order.discountCents)}
          />
        )}
        {coveredLine && (
          <SummaryRow
            variant="deduction"
            label={t('orders.cardVisits', { count: 1 })}
            value={formatMoney(-coveredLine.memberPriceCents)}
          />
        )}
        <SummaryRow
          variant="total"
          label={t('orders.total')}
          value={formatMoney(getDisplayedTotalCents(order))}
        />
      </OrderCard>
      <RowGroup>
        <SummaryRow
          label={t(paidAt ? 'orders.details.paid' : 'orders.details.created')}
          value={formatDateTime(paidAt ?? order.createdAt)}
        />
        {order.status === 'paid' && cardUsesLeft !== null && (
          <SummaryRow
            label={t('orders.details.usesLeft')}
            value={t('orders.visits', { count: cardUsesLeft })}
          />
        )}
        {refundedAt && (
          <SummaryRow label={t('orders.details.refunded')} value={formatDateTime(refundedAt)} />
        )}
        {refundReason && <SummaryRow label={t('orders.details.reason')} value={refundReason} />}
        <SummaryRow
          label={t('orders.details.reference')}
          value={order.id.slice(-REFERENCE_LENGTH).toUpperCase()}
        />
      </RowGroup>
    </>
  );
}
