import { useCallback, useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { useProfile, useUserId } from './profile';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { PermissionStatus } from '../../types/device';
import { ignoreError } from '../../utils/promises';
import { useIsOnline } from '../common/useIsOnline';
import { useForegroundEffect } from '../device/useForegroundEffect';

/** Reads the permission without prompting, and again when the user returns from Settings. */
export function usePushPermission(): PermissionStatus | undefined {
  const { push, deviceState } = useDependencies();
  useForegroundEffect(
    useCallback(
      async () => deviceState.setState({ pushPermission: await push.getPermission() }),
      [push, deviceState],
    ),
  );
  return useStore(deviceState, (state) => state.pushPermission);
}

/** Returns a function that requests the permission. `usePushRegistration` reacts to a grant. */
export function useEnablePush(): () => void {
  const { push, deviceState } = useDependencies();
  return useCallback(() => {
    void push
      .requestPermission()
      .then((status) => deviceState.setState({ pushPermission: status }));
  }, [push, deviceState]);
}

/**
 * Registers the device's token once per signed-in start, and revokes it while signed out. A failed
 * registration is repeated on reconnect and on return to the foreground.
 */
export function usePushRegistration(): void {
  const { api, push, deviceState } = useDependencies();
  const isSignedIn = useUserId() !== null;
  const isOnline = useIsOnline();
  const canRegister = usePushPermission() === 'granted' && isSignedIn && isOnline;
  const isRegistered = useRef(false);

  useForegroundEffect(
    useCallback(async () => {
      if (!canRegister || isRegistered.current) return;
      const token = await push.getToken();
      deviceState.setState({ hasPushToken: token !== null });
      if (!token) return;
      await api.registerPushToken({ token }).then(() => (isRegistered.current = true), ignoreError);
    }, [api, push, deviceState, canRegister]),
  );

  // Depends on `isOnline`, because Android needs a connection to revoke a token.
  useEffect(() => {
    if (isSignedIn) return;
    isRegistered.current = false;
    void push.revokeToken();
  }, [push, isSignedIn, isOnline]);
}

/** True when the permission, a missing token or the account's setting prevents a push. */
export function useIsPushBlocked(): boolean {
  const permission = usePushPermission() ?? 'granted';
  const hasToken = useStore(useDependencies().deviceState, (state) => state.hasPushToken ?? true);
  const isEnabled = useProfile().data?.notificationsEnabled ?? true;
  return permission !== 'granted' || !hasToken || !isEnabled;
}
