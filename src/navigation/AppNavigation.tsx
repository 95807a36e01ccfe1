import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useJoinLinks, useNotificationTaps } from './externalNavigation';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';
import type { UserResponse } from '../api/generated';
import { ErrorBoundary } from '../components/states/ErrorBoundary';
import { useDependencies } from '../contexts/DependenciesContext';
import { useObservable } from '../hooks/common/useObservable';
import { getStartRoutes } from '../hooks/navigation/useSignInNavigation';
import { useProfile, useUserId } from '../hooks/queries/profile';
import { usePushRegistration } from '../hooks/queries/push';
import type { RouteStack } from '../services/SavedRoutes';
import { useColors } from '../theme';

export function AppNavigation() {
  const { session, savedRoutes, queryClient, crashReporter } = useDependencies();
  const { background } = useColors();
  const profile = useProfile();
  const userId = useUserId();
  const isSignInPending = userId === null && savedRoutes.getRoutes() !== null;
  const lastSignOut = useObservable(session.lastSignOut);
  const [isReady, setIsReady] = useState(false);
  useJoinLinks(isReady);
  useNotificationTaps(isReady);
  usePushRegistration();

  useEffect(() => crashReporter.setUserId(userId), [crashReporter, userId]);

  useEffect(
    () =>
      session.lastSignOut.addListener(({ reason }) => {
        if (reason === 'expired') savedRoutes.saveRoutes(navigationRef.getRootState());
        else savedRoutes.clearRoutes();
        queryClient.clear();
      }),
    [session, savedRoutes, queryClient],
  );

  return (
    <ErrorBoundary
      onError={crashReporter.recordError}
      // The failed screen's cached data could make it fail again.
      onReset={() => queryClient.removeQueries({ type: 'inactive' })}
    >
      <NavigationContainer
        // Remounting on sign-out discards all screen state of the previous account.
        key={lastSignOut.count}
        ref={navigationRef}
        initialState={{ routes: getInitialRoutes(profile.data, isSignInPending) }}
        theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
        documentTitle={{ enabled: false }}
        onReady={() => setIsReady(true)}
      >
        <RootStack />
      </NavigationContainer>
    </ErrorBoundary>
  );
}

function getInitialRoutes(user: UserResponse | undefined, isSignInPending: boolean): RouteStack {
  if (isSignInPending) return [{ name: 'CustomerTabs' }, { name: 'SignIn' }];
  if (user && !user.displayName) return [{ name: 'Onboarding' }];
  return getStartRoutes(user);
}
