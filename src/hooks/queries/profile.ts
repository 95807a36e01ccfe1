import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { UpdateProfileRequest, UserResponse } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { Api } from '../../services/createDependencies';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';

export function getProfileQueryOptions(api: Api) {
  return queryOptions({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['profile'],
    queryFn: async (): Promise<UserResponse> => await api.getProfile(),
    staleTime: 30_000,
  });
}

/** Returns the signed-in user's id, or null when signed out. */
export function useUserId(): string | null {
  return useStore(useDependencies().session.state, (state) => state.userId);
}

export function useProfile() {
  const { api } = useDependencies();
  return useQuery({ ...getProfileQueryOptions(api), enabled: useUserId() !== null });
}

export function useUpdateProfile() {
  const { api, queryClient } = useDependencies();
  return useMutation({
    mutationFn: (request: UpdateProfileRequest) => api.updateProfile(request),
    onSuccess: (user) => queryClient.setQueryData(getProfileQueryOptions(api).queryKey, user),
  });
}
