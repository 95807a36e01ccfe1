import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { createQueryClient } from './queryCache';
import { RealtimeClient } from './RealtimeClient';
import { SavedRoutes } from './SavedRoutes';
import { ServerClock } from './ServerClock';
import { Session } from './Session';
import { getPlait } from '../api/generated';
import { createHttpClient } from '../api/httpClient';
import { setDefaultClient } from '../api/sendRequest';
import type { PlatformAdapters } from '../types/adapters';
import type { Unsubscribe } from '../types/device';

export type Api = ReturnType<typeof getPlait>;

export interface Dependencies extends PlatformAdapters {
  api: Api;
  session: Session;
  realtime: RealtimeClient;
  queryClient: QueryClient;
  savedRoutes: SavedRoutes;
  serverClock: ServerClock;
}

export function createDependencies(adapters: PlatformAdapters): Dependencies {
  const { apiUrl, httpAdapter, createSocket, generateUuid, secureStore, storage } = adapters;
  const httpOptions = {
    baseURL: apiUrl,
    adapter: httpAdapter,
    isOnline: () => onlineManager.isOnline(),
  };

  const api = getPlait();
  const unauthenticatedClient = createHttpClient(httpOptions);
  const session = new Session({
    secureStore,
    storage,
    requestTokens: (refreshToken) =>
      api.refreshTokens({ refreshToken }, { client: unauthenticatedClient }),
  });

  const serverClock = new ServerClock();
  const httpClient = createHttpClient({ ...httpOptions, tokenSource: session });
  httpClient.interceptors.response.use((response) => {
    serverClock.updateOffset(response.headers.date);
    return response;
  });
  setDefaultClient(httpClient);

  return {
    ...adapters,
    api,
    session,
    realtime: new RealtimeClient(
      () => createSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`),
      session,
    ),
    queryClient: createQueryClient(),
    savedRoutes: new SavedRoutes(storage),
    serverClock,
  };
}

/** Pauses queries and the socket while the app is offline or in the background. */
export function subscribeToDeviceState({ network, realtime }: Dependencies): Unsubscribe {
  const updateRealtime = () =>
    realtime.setEnabled(onlineManager.isOnline() && focusManager.isFocused());

  const removeNetworkListener = network.addListener((isOnline) => {
    onlineManager.setOnline(isOnline);
    updateRealtime();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState !== 'background');
    updateRealtime();
  });

  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}
