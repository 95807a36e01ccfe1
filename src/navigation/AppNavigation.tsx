import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import { useJoinLinks, useNotificationTaps } from './externalNavigation';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';
import type { UserResponse } from '../api/generated';
import { AccountDataLoader } from '../components/account/AccountDataLoader';
import { CrashFallback } from '../components/states/CrashFallback';
import { useDependencies } from '../contexts/DependenciesContext';
import { getStartRoutes } from '../hooks/navigation/useSignInNavigation';
import { useProfile, useUserId } from '../hooks/queries/profile';
import { usePushRegistration } from '../hooks/queries/push';
import type { RouteStack } from '../services/SavedRoutes';
import { useColors } from '../theme';

export function AppNavigation() {
  const { session, savedRoutes, storedValues, queryClient, crashReporter } = useDependencies();
  const { background } = useColors();
  const profile = useProfile();
  const userId = useUserId();
  const isSignInPending = userId === null && savedRoutes.isSignInPending();
  const signOutCount = useStore(session.state, (state) => state.signOutCount);
  const [isReady, setIsReady] = useState(false);
  useJoinLinks(isReady);
  useNotificationTaps(isReady);
  usePushRegistration();

  useEffect(() => crashReporter.setUserId(userId), [crashReporter, userId]);

  useEffect(
    () =>
      session.state.subscribe(({ userId, forcedSignOut }, previous) => {
        if (userId || !previous.userId) return;
        if (forcedSignOut) savedRoutes.saveRoutes(navigationRef.getRootState(), forcedSignOut);
        void storedValues.setState({}, true);
        queryClient.clear();
      }),
    [session, savedRoutes, storedValues, queryClient],
  );

  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={(error) => crashReporter.recordError(error as Error)}
      // The failed screen's cached data could make it fail again.
      onReset={() => queryClient.removeQueries({ type: 'inactive' })}
    >
      {userId !== null && <AccountDataLoader />}
      <NavigationContainer
        // Remounting on sign-out discards all screen state of the previous account.
        key={signOutCount}
        ref={navigationRef}
        initialState={{ routes: getInitialRoutes(profile.data, isSignInPending) }}
        theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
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
