import { useMutation, useQuery } from '@tanstack/react-query';

import { type SalonRecordOptions, useSalonRecords } from './useSalonRecords';
import type { BranchRequest } from '../api/generated';
import { useEmployment } from '../contexts/EmploymentContext';
import { useServices } from '../contexts/ServicesContext';

/** Loads the branches at which the user works. For the owner, that is all of them. */
export function useBranches(options?: SalonRecordOptions) {
  return useSalonRecords('branches', useServices().api.listBranches, options);
}

/** Updates the branch `branchId`, or creates one when it is undefined. */
export function useSaveBranch(branchId: string | undefined) {
  const { api } = useServices();
  const { salonId } = useEmployment();
  return useMutation({
    mutationFn: (request: BranchRequest) =>
      branchId ? api.updateBranch(branchId, request) : api.createBranch(salonId, request),
    meta: { showsOwnError: true },
  });
}

export function useRemoveBranch() {
  const { api } = useServices();
  return useMutation({
    mutationFn: async (branchId: string) => (await api.removeBranch(branchId)).data,
    meta: { showsOwnError: true },
  });
}

export function useReactivateBranch() {
  const { api } = useServices();
  return useMutation({ mutationFn: (branchId: string) => api.reactivateBranch(branchId) });
}

export function useReplaceQueueCode() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (branchId: string) => api.replaceQueueCode(branchId),
    meta: { showsOwnError: true },
  });
}

export function useTimeZones() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['timeZones'],
    queryFn: async () => (await api.listTimeZones()).data,
  });
}
