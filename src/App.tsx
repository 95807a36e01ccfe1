import './i18n';

import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Screen, StatusMessage, ToastHost } from './components/ui';
import { DependenciesContext } from './contexts/DependenciesContext';
import { useRestoreState } from './hooks/queries/useRestoreState';
import { AppNavigation } from './navigation/AppNavigation';
import { createDependencies, subscribeToDeviceState } from './services/createDependencies';
import { startInvalidation } from './services/invalidation';
import { fontAssets } from './theme';
import type { PlatformAdapters } from './types/adapters';

export function App({ adapters }: { adapters: PlatformAdapters }) {
  const [dependencies] = useState(() => createDependencies(adapters));
  const { queryClient, realtime } = dependencies;
  useEffect(() => subscribeToDeviceState(dependencies), [dependencies]);
  useEffect(() => startInvalidation(queryClient, realtime), [queryClient, realtime]);

  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <AppContent />
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </DependenciesContext>
  );
}

function AppContent() {
  const { t } = useTranslation();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const { status, retryRestore } = useRestoreState();
  const isLoading = status === 'pending' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (status === 'restored') return <AppNavigation />;
  return (
    <Screen>
      <StatusMessage
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.errors.loadFailed')}
        message={t('common.errors.unexpected')}
        action={{ label: t('common.retry'), onPress: retryRestore }}
      />
    </Screen>
  );
}
