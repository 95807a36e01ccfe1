import { useTranslation } from 'react-i18next';

import { MemberLoader } from '../../components/members/MemberLoader';
import { MemberOverview } from '../../components/members/MemberOverview';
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
        <Screen
          header={
            <StackHeader
              title={member.isGuest ? t('members.guest') : title}
              trailing={editButton}
            />
          }
          isScrollable={false}
        >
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
