import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../components/states/QueryStatus';
import { SignedOutMessage } from '../components/states/SignedOutMessage';
import { Screen, StackHeader, StatusMessage, TabHeader } from '../components/ui';
import { EmploymentContext } from '../contexts/EmploymentContext';
import { useRootNavigation } from '../hooks/navigation/useRootNavigation';
import { useProfile, useUserId } from '../hooks/queries/profile';
import type { ScreenAccess } from '../types/navigation';

/** Renders a screen only for the users that its `access` admits. */
export function AccessGuard({ access, children }: PropsWithChildren<{ access: ScreenAccess }>) {
  const { t } = useTranslation();
  const isSignedIn = useUserId() !== null;

  if (access !== 'public' && !isSignedIn) {
    return (
      <Screen header={<StackHeader title={t('common.appName')} />}>
        <SignedOutMessage
          illustration="wallet"
          title={t('auth.signedOutTitle')}
          message={t('auth.signedOutMessage')}
        />
      </Screen>
    );
  }
  return access === 'staff' ? <StaffGuard>{children}</StaffGuard> : children;
}

function StaffGuard({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const profile = useProfile();

  if (profile.data?.employment) {
    return <EmploymentContext value={profile.data.employment}>{children}</EmploymentContext>;
  }
  return (
    <Screen header={<TabHeader title={t('common.appName')} />}>
      {profile.data ? (
        <StatusMessage
          icon="storefront-outline"
          title={t('auth.notStaffTitle')}
          message={t('auth.notStaffMessage')}
          action={{
            label: t('auth.continueAsCustomer'),
            onPress: () => navigation.reset({ routes: [{ name: 'CustomerTabs' }] }),
          }}
        />
      ) : (
        <QueryFallback query={profile} />
      )}
    </Screen>
  );
}
