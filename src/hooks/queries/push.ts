import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useProfile, useUserId } from './profile';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { PermissionStatus } from '../../types/device';
import { useIsOnline } from '../common/useIsOnline';

const PERMISSION_QUERY_KEY = ['pushPermission'];

/** Reads the permission without prompting, and again when the user returns from Settings. */
export function usePushPermission(): PermissionStatus | undefined {
  const { push } = useDependencies();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
  }).data;
}

/** Returns a function that requests the permission. `usePushRegistration` reacts to a grant. */
export function useEnablePush(): () => void {
  const { push, queryClient } = useDependencies();
  return useCallback(() => {
    void push
      .requestPermission()
      .then((status) => queryClient.setQueryData(PERMISSION_QUERY_KEY, status));
  }, [push, queryClient]);
}

/** Registers the device's token once per signed-in start, and revokes it while signed out. */
export function usePushRegistration(): void {
  const { api, push } = useDependencies();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const permission = usePushPermission();

  // As a query, a failed registration is repeated on reconnect and on return to the foreground.
  useQuery({
    queryKey: ['pushToken', userId],
    queryFn: async () => {
      const token = await push.getToken();
      if (token) await api.registerPushToken({ token });
      return token;
    },
    enabled: userId !== null && permission === 'granted',
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });

  // An offline sign-out never reaches the server, and Android needs a connection to revoke.
  useEffect(() => {
    if (userId === null) void push.revokeToken();
  }, [push, userId, isOnline]);
}

/** True when the system permission or the account's setting prevents a push. False until loaded. */
export function useIsPushBlocked(): boolean {
  const permission = usePushPermission() ?? 'granted';
  const profile = useProfile();
  return permission !== 'granted' || profile.data?.notificationsEnabled === false;
}
