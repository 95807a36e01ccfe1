import { useTranslation } from 'react-i18next';

import { GuestActions } from './GuestActions';
import { MemberCard } from './MemberCard';
import { MemberCardsAndCoupons } from './MemberCardsAndCoupons';
import type { MemberResponse } from '../../api/generated';
import { MemberHairProfile } from '../hairProfile/MemberHairProfile';
import { ListRow, RowGroup } from '../ui';

export function MemberOverview({ member }: { member: MemberResponse }) {
  const { t } = useTranslation();
  return (
    <>
      <MemberCard member={member} />
      {member.note !== '' && (
        <RowGroup>
          <ListRow
            icon="document-text-outline"
            title={t('members.form.note')}
            subtitle={member.note}
          />
        </RowGroup>
      )}
      {!member.isGuest && <MemberHairProfile userId={member.userId} />}
      <MemberCardsAndCoupons member={member} />
      {member.isGuest && <GuestActions guest={member} />}
    </>
  );
}
