import { useMutation } from '@tanstack/react-query';

import { getProfileQueryOptions } from './profile';
import type { ChangeEmailRequest, SignInRequest } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { applyTimeout } from '../../utils/promises';

const SIGN_OUT_TIMEOUT_MS = 3_000;

export function useSendSignInCode() {
  const { api } = useDependencies();
  return useMutation({ mutationFn: (email: string) => api.sendSignInCode({ email }) });
}

export function useSignIn() {
  const { api, session, queryClient } = useDependencies();
  return useMutation({
    mutationFn: async (request: SignInRequest) => {
      const { user, ...tokens } = await api.signIn(request);
      queryClient.setQueryData(getProfileQueryOptions(api).queryKey, user);
      await session.saveCredentials({ ...tokens, userId: user.id });
      return user;
    },
  });
}

/** Signs out on this device even when the server cannot be reached. */
export function useSignOut() {
  const { api, session } = useDependencies();
  return useMutation({
    mutationFn: async () => {
      await applyTimeout(api.signOut(), SIGN_OUT_TIMEOUT_MS).catch(() => session.deferSignOut());
      await session.clearCredentials('requested');
    },
    meta: { showsErrorToast: true },
  });
}

export function useSignOutOtherDevices() {
  const { api } = useDependencies();
  return useMutation({ mutationFn: () => api.signOutOtherDevices() });
}

export function useSendEmailChangeCode() {
  const { api } = useDependencies();
  return useMutation({ mutationFn: (email: string) => api.sendEmailChangeCode({ email }) });
}

export function useChangeOwnEmail() {
  const { api, queryClient } = useDependencies();
  return useMutation({
    mutationFn: (request: ChangeEmailRequest) => api.changeOwnEmail(request),
    onSuccess: (user) => queryClient.setQueryData(getProfileQueryOptions(api).queryKey, user),
  });
}
