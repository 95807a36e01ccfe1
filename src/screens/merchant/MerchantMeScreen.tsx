import { useTranslation } from 'react-i18next';

import { AboutFooter } from '../../components/account/AboutFooter';
import { AccountSection, OperatorRow } from '../../components/account/AccountSection';
import { ProfileCard } from '../../components/account/ProfileCard';
import { StaffProfileSection } from '../../components/account/StaffProfileSection';
import { MerchantHeader } from '../../components/salon/MerchantHeader';
import { GroupHeading, ListRow, RowGroup, Screen } from '../../components/ui';
import { useEmployment } from '../../contexts/EmploymentContext';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useProfile } from '../../hooks/queries/profile';

export function MerchantMeScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const employment = useEmployment();
  const user = useProfile().data;

  return (
    <Screen header={<MerchantHeader />}>
      <ProfileCard jobTitle={employment.title} />
      <GroupHeading title={t('account.groups.work')} />
      <RowGroup>
        <ListRow
          icon="trending-up-outline"
          title={t('reports.ownMetrics.title')}
          subtitle={t('reports.ownMetrics.summary')}
          onPress={() => navigation.navigate('OwnMetrics')}
        />
        <ListRow
          icon="mic-outline"
          title={t('account.work.greeting')}
          subtitle={t('account.work.greetingDetail')}
          onPress={() => navigation.navigate('Greeting')}
        />
        {employment.isOwner && (
          <ListRow
            icon="business-outline"
            title={t('approval.details.title')}
            subtitle={t('approval.details.summary')}
            onPress={() => navigation.navigate('BusinessDetails')}
          />
        )}
        <ListRow
          icon="swap-horizontal-outline"
          title={t('account.work.switchToCustomer')}
          subtitle={t('account.work.switchToCustomerDetail')}
          onPress={() => navigation.reset({ routes: [{ name: 'CustomerTabs' }] })}
        />
        {user?.isOperator && <OperatorRow />}
      </RowGroup>
      {user && <StaffProfileSection user={user} />}
      <AccountSection />
      <AboutFooter />
    </Screen>
  );
}
