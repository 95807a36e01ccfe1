import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { UpdateProfileRequest, UserResponse } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { Api } from '../../services/createDependencies';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';
import type { LocalFile } from '../../types/files';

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

/** A write whose response replaces the cached profile. */
function useProfileMutation<Input = void>(mutationFn: (input: Input) => Promise<UserResponse>) {
  const { api, queryClient } = useDependencies();
  return useMutation({
    mutationFn,
    onSuccess: (user) => queryClient.setQueryData(getProfileQueryOptions(api).queryKey, user),
  });
}

export function useUpdateProfile() {
  const { api } = useDependencies();
  return useProfileMutation((request: UpdateProfileRequest) => api.updateProfile(request));
}

export function useSetStaffVisibility() {
  const { api } = useDependencies();
  return useProfileMutation((isPublic: boolean) => api.updateEmployment({ isPublic }));
}

export function useSaveStaffPhoto() {
  const { api } = useDependencies();
  return useProfileMutation((photo: LocalFile) => api.saveStaffPhoto({ file: photo.uploadPart }));
}

export function useRemoveStaffPhoto() {
  const { api } = useDependencies();
  return useProfileMutation(() => api.removeStaffPhoto());
}
