import { useTranslation } from 'react-i18next';

import type { MemberResponse, ServiceCardResponse, UserCouponResponse } from '../../api/generated';
import { UserCouponItem } from '../coupons/UserCouponItem';
import { CollapsibleSection } from '../domain/CollapsibleSection';
import { ServiceCardItem } from '../orders/serviceCards/ServiceCardItem';
import { GroupHeading } from '../ui';

export function MemberCardsAndCoupons({
  member: { serviceCards, coupons },
}: {
  member: MemberResponse;
}) {
  const { t } = useTranslation();
  const activeCards = serviceCards.filter(({ status }) => status === 'active');
  const unusedCoupons = coupons.filter(({ status }) => status === 'unused');
  const inactiveItems = [
    ...serviceCards.filter(({ status }) => status !== 'active').map(renderCard),
    ...coupons.filter(({ status }) => status !== 'unused').map(renderCoupon),
  ];

  return (
    <>
      {activeCards.length > 0 && <GroupHeading title={t('members.detail.serviceCards')} />}
      {activeCards.map(renderCard)}
      {unusedCoupons.length > 0 && <GroupHeading title={t('members.detail.coupons')} />}
      {unusedCoupons.map(renderCoupon)}
      <CollapsibleSection title={t('members.detail.inactive')} count={inactiveItems.length}>
        {inactiveItems}
      </CollapsibleSection>
    </>
  );
}

function renderCard(card: ServiceCardResponse) {
  return <ServiceCardItem key={card.id} card={card} />;
}

function renderCoupon(coupon: UserCouponResponse) {
  return <UserCouponItem key={coupon.id} userCoupon={coupon} />;
}
