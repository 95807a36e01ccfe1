import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportedCardSheet } from './ImportedCardSheet';
import type { MemberResponse, ServiceCardResponse, UserCouponResponse } from '../../api/generated';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useMember } from '../../hooks/queries/members';
import { UserCouponItem } from '../coupons/UserCouponItem';
import { CollapsibleSection } from '../domain/CollapsibleSection';
import { ServiceCardItem } from '../orders/serviceCards/ServiceCardItem';
import { Button, Column, GroupHeading } from '../ui';

export function MemberCardsAndCoupons({
  member: { userId, serviceCards, coupons, correctableCardIds },
}: {
  member: MemberResponse;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const memberQuery = useMember(userId);
  const [editedCardId, setEditedCardId] = useState<string>();
  const editedCard = memberQuery.data?.serviceCards.find(({ id }) => id === editedCardId);
  const activeCards = serviceCards.filter(({ status }) => status === 'active');
  const unusedCoupons = coupons.filter(({ status }) => status === 'unused');
  const inactiveItems = [
    ...serviceCards.filter(({ status }) => status !== 'active').map(renderCard),
    ...coupons.filter(({ status }) => status !== 'unused').map(renderCoupon),
  ];

  async function reloadAndEditCard(cardId: string) {
    if (isOnline) await memberQuery.refetch();
    setEditedCardId(cardId);
  }

  function renderCard(card: ServiceCardResponse) {
    return (
      <Column key={card.id}>
        <ServiceCardItem card={card} />
        {correctableCardIds.includes(card.id) && (
          <Button
            variant="link"
            label={t('members.importedCard.correct')}
            onPress={() => void reloadAndEditCard(card.id)}
          />
        )}
      </Column>
    );
  }

  return (
    <>
      {activeCards.length > 0 && <GroupHeading title={t('members.detail.serviceCards')} />}
      {activeCards.map(renderCard)}
      {unusedCoupons.length > 0 && <GroupHeading title={t('members.detail.coupons')} />}
      {unusedCoupons.map(renderCoupon)}
      <CollapsibleSection title={t('members.detail.inactive')} count={inactiveItems.length}>
        {inactiveItems}
      </CollapsibleSection>
      {editedCard && (
        <ImportedCardSheet card={editedCard} onClose={() => setEditedCardId(undefined)} />
      )}
    </>
  );
}

function renderCoupon(coupon: UserCouponResponse) {
  return <UserCouponItem key={coupon.id} userCoupon={coupon} />;
}
