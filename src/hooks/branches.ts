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
  const { api, idempotencyKeys } = useServices();
  const { salonId } = useEmployment();
  return useMutation({
    mutationFn: (request: BranchRequest) =>
      branchId
        ? api.updateBranch(branchId, request)
        : idempotencyKeys.sendOnce(['createBranch', salonId, request], (options) =>
            api.createBranch(salonId, request, options),
          ),
    meta: { showsOwnError: true },
  });
}

export function useReplaceQueueCode(branchId: string) {
  const { api } = useServices();
  return useMutation({
    mutationFn: () => api.replaceQueueCode(branchId),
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
