import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { useObservable } from './useObservable';
import type { UpdateProfileRequest, UserResponse } from '../api/generated';
import { useServices } from '../contexts/ServicesContext';
import type { Api } from '../services/createServices';
import { PERSISTED_QUERY_OPTIONS } from '../services/queryCache';

export function getProfileQueryOptions(api: Api) {
  return queryOptions({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['profile'],
    queryFn: async (): Promise<UserResponse> => (await api.getProfile()).data,
    staleTime: 30_000,
  });
}

/** Returns the signed-in user's id, or null when signed out. */
export function useUserId(): string | null {
  return useObservable(useServices().session.userId);
}

export function useProfile() {
  const { api } = useServices();
  return useQuery({ ...getProfileQueryOptions(api), enabled: useUserId() !== null });
}

export function useUpdateProfile() {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: async (request: UpdateProfileRequest) => (await api.updateProfile(request)).data,
    onSuccess: (user) => queryClient.setQueryData(getProfileQueryOptions(api).queryKey, user),
    meta: { showsOwnError: true },
  });
}
