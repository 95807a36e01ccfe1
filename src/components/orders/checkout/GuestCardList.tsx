import { useTranslation } from 'react-i18next';

import type { OrderResponse, ServiceCardResponse } from '../../../api/generated';
import { useMember } from '../../../hooks/queries/members';
import { useRedeemGuestCard } from '../../../hooks/queries/payments';
import { ConfirmedActionButton } from '../../forms/ConfirmedActionButton';
import { QueryFallback } from '../../states/QueryStatus';
import { ListRow, RowGroup } from '../../ui';

/** The guest's cards for a service on the open `order`. Staff redeem them without a PIN. */
export function GuestCardList({ order }: { order: OrderResponse }) {
  const memberQuery = useMember(order.userId);
  if (!memberQuery.data) return memberQuery.error && <QueryFallback query={memberQuery} />;

  const orderServiceIds = new Set(order.lines.map((line) => line.serviceId));
  return memberQuery.data.serviceCards
    .filter((card) => card.status === 'active' && orderServiceIds.has(card.serviceId))
    .map((card) => <GuestCardRow key={card.id} order={order} card={card} />);
}

function GuestCardRow({ order, card }: { order: OrderResponse; card: ServiceCardResponse }) {
  const { t } = useTranslation();
  const redeemCard = useRedeemGuestCard(order.id, card.id);
  const { serviceName } = card;
  return (
    <RowGroup>
      <ListRow
        title={t('pay.option.card', { count: card.usesLeft })}
        subtitle={t('pay.option.covers', { serviceName })}
        trailing={
          <ConfirmedActionButton
            isCompact
            label={t('checkout.redeem.action')}
            mutation={redeemCard}
            confirmation={{
              title: t('checkout.redeem.title'),
              message: t('checkout.redeem.message', { name: order.customerName, serviceName }),
              confirmLabel: t('pay.useCard'),
              variant: 'primary',
            }}
          />
        }
      />
    </RowGroup>
  );
}
