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
import { ServicesContext } from './contexts/ServicesContext';
import { useRestoreState } from './hooks/useRestoreState';
import { AppNavigation } from './navigation/AppNavigation';
import { createServices, subscribeToDeviceState } from './services/createServices';
import { fontAssets } from './theme';
import type { AppDependencies } from './types/dependencies';

export function App({ dependencies }: { dependencies: AppDependencies }) {
  const [services] = useState(() => createServices(dependencies));
  useEffect(() => subscribeToDeviceState(services), [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <AppContent />
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

function AppContent() {
  const { t } = useTranslation();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const restoration = useRestoreState();
  const isLoading = restoration.isIdle || restoration.isPending || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (restoration.isSuccess) return <AppNavigation />;
  return (
    <Screen>
      <StatusMessage
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.errors.loadFailed')}
        message={t('common.errors.unexpected')}
        action={{ label: t('common.retry'), onPress: restoration.mutate }}
      />
    </Screen>
  );
}
