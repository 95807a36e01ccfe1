import { useMutation, useQuery } from '@tanstack/react-query';

import { useProfile } from './profile';
import type { ApplicationRequest, SalonRequest } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';

/** Stays pending until the profile has the new employment. */
export function useCreateSalon() {
  const { api } = useDependencies();
  const profile = useProfile();
  return useMutation({
    mutationFn: (request: SalonRequest) => api.createSalon(request),
    onSuccess: () => profile.refetch(),
  });
}

export function useRenameSalon() {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return useMutation({ mutationFn: (request: SalonRequest) => api.renameSalon(salonId, request) });
}

export function useSalonApproval() {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return useQuery({
    queryKey: ['salonApproval', salonId],
    queryFn: () => api.getSalonApproval(salonId),
  });
}

export function useSubmitApplication() {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return useMutation({
    mutationFn: (request: ApplicationRequest) => api.submitSalonApplication(salonId, request),
  });
}

export function useSendBankAccountCode() {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return useMutation({ mutationFn: () => api.sendBankAccountCode(salonId) });
}
