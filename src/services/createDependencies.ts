import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { CurrencySetting } from './CurrencySetting';
import { setSocketQueryDefaults } from './invalidation';
import { createQueryClient } from './queryCache';
import { RealtimeClient } from './RealtimeClient';
import { SavedRoutes } from './SavedRoutes';
import { ServerClock } from './ServerClock';
import { Session } from './Session';
import { createStoredValues, type StoredValues } from './storedValues';
import { getPlait } from '../api/generated';
import { createHttpClient } from '../api/httpClient';
import { setDefaultClient } from '../api/sendRequest';
import type { PlatformAdapters } from '../types/adapters';
import type { DeviceState, Unsubscribe } from '../types/device';
import { ignoreError } from '../utils/promises';

export type Api = ReturnType<typeof getPlait>;

export interface Dependencies extends PlatformAdapters {
  api: Api;
  session: Session;
  realtime: RealtimeClient;
  queryClient: QueryClient;
  savedRoutes: SavedRoutes;
  serverClock: ServerClock;
  currencySetting: CurrencySetting;
  storedValues: StoredValues;
  deviceState: StoreApi<DeviceState>;
}

export function createDependencies(adapters: PlatformAdapters): Dependencies {
  const { apiUrl, httpAdapter, createSocket, secureStore, storage } = adapters;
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
    requestSignOut: (accessToken) =>
      api.signOut({
        client: unauthenticatedClient,
        headers: { Authorization: `Bearer ${accessToken}` },
      }),
  });

  const serverClock = new ServerClock();
  const currencySetting = new CurrencySetting(storage, () =>
    api.getPublicSettings({ client: unauthenticatedClient }),
  );
  const httpClient = createHttpClient({ ...httpOptions, tokenSource: session });
  httpClient.interceptors.response.use(async (response) => {
    serverClock.updateOffset(response.headers.date);
    // Any response can hold amounts, which a screen formats as soon as it arrives.
    await currencySetting.ensureCurrency();
    return response;
  });
  setDefaultClient(httpClient);

  const socketUrl = `${apiUrl.replace(/^http/, 'ws')}/ws`;
  const realtime = new RealtimeClient(() => createSocket(socketUrl), session);
  const queryClient = createQueryClient();
  setSocketQueryDefaults(queryClient, realtime);

  return {
    ...adapters,
    api,
    session,
    realtime,
    queryClient,
    savedRoutes: new SavedRoutes(storage),
    serverClock,
    currencySetting,
    storedValues: createStoredValues(storage),
    deviceState: createStore<DeviceState>(() => ({})),
  };
}

/** Pauses queries, the socket and a deferred sign-out while the app is offline or in the background. */
export function subscribeToDeviceState({ network, realtime, session }: Dependencies): Unsubscribe {
  function updateConnections() {
    const isActive = onlineManager.isOnline() && focusManager.isFocused();
    realtime.setEnabled(isActive);
    if (isActive) session.sendDeferredSignOut().catch(ignoreError);
  }

  const removeNetworkListener = network.addListener((isOnline) => {
    onlineManager.setOnline(isOnline);
    updateConnections();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState !== 'background');
    updateConnections();
  });

  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}
