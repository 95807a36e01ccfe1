import { useTranslation } from 'react-i18next';

import type { MemberResponse } from '../../api/generated';
import { GuestActions } from '../../components/members/GuestActions';
import { MemberHairProfile } from '../../components/members/hairProfile/MemberHairProfile';
import { MemberVisitNotes } from '../../components/members/hairProfile/VisitNoteHistory';
import { MemberCard, MemberNote } from '../../components/members/MemberCard';
import { MemberCardsAndCoupons } from '../../components/members/MemberCardsAndCoupons';
import { MemberLoader } from '../../components/members/MemberLoader';
import { MemberOrderList } from '../../components/orders/MemberOrderList';
import { GroupHeading, IconButton, Screen, StackHeader } from '../../components/ui';
import type { RootScreenProps } from '../../types/navigation';

export function MemberDetailScreen({ navigation, route }: RootScreenProps<'MemberDetail'>) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const title = t('members.detail.title');
  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('members.detail.edit')}
      onPress={() => navigation.navigate('EditMember', { userId })}
    />
  );

  return (
    <MemberLoader userId={userId} title={title}>
      {(member) => (
        <Screen header={<StackHeader title={title} trailing={editButton} />} isScrollable={false}>
          <MemberOrderList
            key={userId}
            userId={userId}
            header={
              <>
                <MemberOverview member={member} />
                <GroupHeading title={t('members.detail.history')} />
              </>
            }
          />
        </Screen>
      )}
    </MemberLoader>
  );
}

function MemberOverview({ member }: { member: MemberResponse }) {
  return (
    <>
      <MemberCard member={member} />
      <MemberNote member={member} />
      {!member.isGuest && <MemberHairProfile userId={member.userId} />}
      <MemberVisitNotes userId={member.userId} />
      <MemberCardsAndCoupons member={member} />
      {member.isGuest && <GuestActions guest={member} />}
    </>
  );
}
