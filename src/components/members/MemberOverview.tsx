import { GuestActions } from './GuestActions';
import { MemberCard } from './MemberCard';
import { MemberCardsAndCoupons } from './MemberCardsAndCoupons';
import { MemberNote } from './MemberNote';
import type { MemberResponse } from '../../api/generated';
import { MemberHairProfile } from '../hairProfile/MemberHairProfile';

export function MemberOverview({ member }: { member: MemberResponse }) {
  return (
    <>
      <MemberCard member={member} />
      <MemberNote member={member} />
      {!member.isGuest && <MemberHairProfile userId={member.userId} />}
      <MemberCardsAndCoupons member={member} />
      {member.isGuest && <GuestActions guest={member} />}
    </>
  );
}
