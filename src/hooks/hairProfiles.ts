import { useMutation, useQuery } from '@tanstack/react-query';

import type { HairProfileRequest } from '../api/generated';
import { useEmployment } from '../contexts/EmploymentContext';
import { useServices } from '../contexts/ServicesContext';

const HAIR_PROFILE_QUERY_KEY = ['hairProfile'];

export function useHairProfile() {
  const { api } = useServices();
  return useQuery({
    queryKey: HAIR_PROFILE_QUERY_KEY,
    queryFn: async () => (await api.getHairProfile()).data,
  });
}

export function useMemberHairProfile(userId: string) {
  const { api } = useServices();
  const { salonId } = useEmployment();
  return useQuery({
    queryKey: ['memberHairProfile', salonId, userId],
    queryFn: async () => (await api.getMemberHairProfile(salonId, userId)).data,
  });
}

export function useSaveHairProfile() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (request: HairProfileRequest) => api.saveHairProfile(request),
    meta: { showsOwnError: true },
  });
}

export function useDeleteHairProfile() {
  const { api } = useServices();
  return useMutation({ mutationFn: () => api.deleteHairProfile(), meta: { showsOwnError: true } });
}

export function useSetHairProfileSharing(salonId: string) {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (isShared: boolean) => api.setHairProfileSharing(salonId, { isShared }),
    // Stays pending until the reload ends, so that the switch does not flicker to its old value.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: HAIR_PROFILE_QUERY_KEY }),
  });
}
