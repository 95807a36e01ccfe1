import { useMutation, useQuery } from '@tanstack/react-query';

import type { ApproveApplicationRequest, UpdateSalonTermsRequest } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { usePagedQuery } from '../common/usePagedQuery';

export function useOperatorOverview() {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['operator', 'overview'],
    queryFn: () => api.getOperatorOverview(),
  });
}

export function useOperatorSalons(search: string) {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: ['operator', 'salons', search],
    fetchPage: (cursor) => api.listOperatorSalons({ search, cursor }),
    keepsPreviousData: true,
  });
}

export function useOperatorSalon(salonId: string) {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['operator', 'salon', salonId],
    queryFn: () => api.getOperatorSalon(salonId),
  });
}

export function usePendingApplications() {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: ['operator', 'applications'],
    fetchPage: (cursor) => api.listPendingApplications({ cursor }),
  });
}

export function useBlockedRefunds() {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: ['operator', 'blockedRefunds'],
    fetchPage: (cursor) => api.listBlockedRefunds({ cursor }),
  });
}

export function useUpdateSalonTerms(salonId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (request: UpdateSalonTermsRequest) => api.updateSalonTerms(salonId, request),
  });
}

export function useApproveApplication(applicationId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (request: ApproveApplicationRequest) =>
      api.approveApplication(applicationId, request),
  });
}

export function useDeclineApplication(applicationId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (reason: string) => api.declineApplication(applicationId, { reason }),
  });
}
