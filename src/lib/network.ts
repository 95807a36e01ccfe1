import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '../types/device';
import { ignoreError } from '../utils/promises';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // The library's default probe goes to Google. `configure` must precede every listener.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health` });

  return {
    addListener(listener) {
      // `isConnected` is null while unknown, which must not block writes.
      const removeListener = NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false),
      );
      // iOS delivers no network events while the app is in the background.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') NetInfo.refresh().catch(ignoreError);
      });
      return () => {
        removeListener();
        appStateSubscription.remove();
      };
    },
  };
}
