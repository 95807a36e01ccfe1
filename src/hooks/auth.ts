import { useMutation } from '@tanstack/react-query';

import { getProfileQueryOptions } from './profile';
import type { SignInRequest } from '../api/generated';
import { useServices } from '../contexts/ServicesContext';

export function useSendSignInCode() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (email: string) => api.sendSignInCode({ email }),
    meta: { showsOwnError: true },
  });
}

export function useSignIn() {
  const { api, session, queryClient } = useServices();
  return useMutation({
    mutationFn: async (request: SignInRequest) => {
      const { user, ...tokens } = (await api.signIn(request)).data;
      queryClient.setQueryData(getProfileQueryOptions(api).queryKey, user);
      await session.saveCredentials({ ...tokens, userId: user.id });
      return user;
    },
    meta: { showsOwnError: true },
  });
}
