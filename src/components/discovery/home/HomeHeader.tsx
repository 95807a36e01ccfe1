import { useTranslation } from 'react-i18next';

import { useServerTime } from '../../../hooks/common/useServerTime';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useProfile, useUserId } from '../../../hooks/queries/profile';
import { OwnAvatar } from '../../domain/StaffAvatar';
import { Button, Column, HeaderBar, IconButton, Text } from '../../ui';

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isSignedIn = useUserId() !== null;
  const user = useProfile().data;
  const hour = new Date(useServerTime(60_000)).getHours();

  return (
    <HeaderBar>
      {user?.displayName ? <OwnAvatar user={user} /> : null}
      <Column grow>
        <Text variant="secondary">{t(`home.greeting.${getDayPeriod(hour)}`)}</Text>
        <Text role="heading" variant="section" numberOfLines={1}>
          {user?.displayName || t('home.welcome')}
        </Text>
      </Column>
      {isSignedIn ? (
        <IconButton
          variant="tinted"
          icon="qr-code-outline"
          label={t('home.memberCode')}
          onPress={() => navigation.navigate('MemberCode')}
        />
      ) : (
        <Button isCompact label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
      )}
    </HeaderBar>
  );
}

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}
