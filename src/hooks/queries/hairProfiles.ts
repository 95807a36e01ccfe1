import { useMutation, useQuery } from '@tanstack/react-query';

import type { HairProfileRequest } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';
import type { SaveRequest } from '../common/useValidatedForm';

const HAIR_PROFILE_QUERY_KEY = ['hairProfile'];

export function useHairProfile() {
  const { api } = useDependencies();
  return useQuery({
    queryKey: HAIR_PROFILE_QUERY_KEY,
    queryFn: () => api.getHairProfile(),
  });
}

export function useMemberHairProfile(userId: string) {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return useQuery({
    queryKey: ['memberHairProfile', salonId, userId],
    queryFn: () => api.getMemberHairProfile(salonId, userId),
  });
}

export function useSaveHairProfile({ isNew }: { isNew: boolean }) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: ({ values, changes }: SaveRequest<HairProfileRequest>) =>
      isNew ? api.saveHairProfile(values) : api.updateHairProfile(changes),
  });
}

export function useDeleteHairProfile() {
  const { api } = useDependencies();
  return useMutation({ mutationFn: () => api.deleteHairProfile() });
}

export function useSetHairProfileSharing(salonId: string) {
  const { api, queryClient } = useDependencies();
  return useMutation({
    mutationFn: (isShared: boolean) => api.setHairProfileSharing(salonId, { isShared }),
    // Stays pending until the reload ends, so that the switch does not flicker to its old value.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: HAIR_PROFILE_QUERY_KEY }),
    meta: { showsErrorToast: true },
  });
}
