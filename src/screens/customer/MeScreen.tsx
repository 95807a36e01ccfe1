import { useTranslation } from 'react-i18next';

import type { UserResponse } from '../../api/generated';
import { AboutFooter } from '../../components/account/AboutFooter';
import { AccountSection, OperatorRow } from '../../components/account/AccountSection';
import { NotificationRows } from '../../components/account/NotificationRows';
import { ProfileCard } from '../../components/account/ProfileCard';
import { SignedOutMessage } from '../../components/states/SignedOutMessage';
import { GroupHeading, ListRow, RowGroup, Screen, TabHeader } from '../../components/ui';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useProfile, useUserId } from '../../hooks/queries/profile';

export function MeScreen() {
  const { t } = useTranslation();
  const isSignedIn = useUserId() !== null;
  const user = useProfile().data;

  return (
    <Screen header={<TabHeader title={t('common.tabs.Me')} />}>
      {isSignedIn ? (
        <>
          <ProfileCard />
          {user && <VisitsSection user={user} />}
          {user && <WorkSection user={user} />}
          <AccountSection />
        </>
      ) : (
        <SignedOutMessage
          illustration="people"
          title={t('account.signedOut.title')}
          message={t('account.signedOut.message')}
        />
      )}
      <AboutFooter />
    </Screen>
  );
}

function VisitsSection({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <>
      <GroupHeading title={t('account.groups.visits')} />
      <RowGroup>
        <ListRow
          icon="sparkles-outline"
          title={t('account.hairProfile.title')}
          subtitle={t('account.hairProfile.summary')}
          onPress={() => navigation.navigate('HairProfile')}
        />
        <NotificationRows user={user} />
      </RowGroup>
    </>
  );
}

function WorkSection({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <>
      <GroupHeading title={t('account.groups.work')} />
      <RowGroup>
        {user.employment ? (
          <ListRow
            icon="swap-horizontal-outline"
            title={t('account.work.switchToSalon')}
            subtitle={user.employment.salonName}
            onPress={() => navigation.reset({ routes: [{ name: 'MerchantTabs' }] })}
          />
        ) : (
          <ListRow
            icon="storefront-outline"
            title={t('account.work.joinOrCreate')}
            subtitle={t('account.work.joinOrCreateDetail')}
            onPress={() => navigation.navigate('SalonSetup', { mode: 'join' })}
          />
        )}
        {user.isOperator && <OperatorRow />}
      </RowGroup>
    </>
  );
}
