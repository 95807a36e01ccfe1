import { useMutation, useQuery } from '@tanstack/react-query';

import { type SalonRecordOptions, useSalonRecords } from './salonRecords';
import type { BranchRequest } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';
import type { LocalFile } from '../../types/files';
import { useIdempotentRequest } from '../common/useIdempotentRequest';
import type { SaveRequest } from '../common/useValidatedForm';

/** Loads the branches at which the user works. For the owner, that is all of them. */
export function useBranches(options?: SalonRecordOptions) {
  return useSalonRecords('branches', useDependencies().api.listBranches, options);
}

/** Updates the branch `branchId`, or creates one when it is undefined. */
export function useSaveBranch(branchId: string | undefined) {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  const { salonId } = useEmployment();
  return useMutation({
    mutationFn: ({ values, changes }: SaveRequest<BranchRequest>) =>
      branchId
        ? api.updateBranch(branchId, changes)
        : sendOnce((options) => api.createBranch(salonId, values, options)),
  });
}

export function useReplaceQueueCode(branchId: string) {
  const { api } = useDependencies();
  return useMutation({ mutationFn: () => api.replaceQueueCode(branchId) });
}

export function useTimeZones() {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['timeZones'],
    queryFn: () => api.listTimeZones(),
  });
}

export function useAddBranchPhoto(branchId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (photo: LocalFile) => api.addBranchPhoto(branchId, { file: photo.uploadPart }),
  });
}

export function useSetBranchCover(branchId: string, photoKey: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: () => api.setBranchCover(branchId, photoKey),
    meta: { showsErrorToast: true },
  });
}

export function useRemoveBranchPhoto(branchId: string, photoKey: string) {
  const { api } = useDependencies();
  return useMutation({ mutationFn: () => api.removeBranchPhoto(branchId, photoKey) });
}
