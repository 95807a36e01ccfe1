import { useMutation } from '@tanstack/react-query';

import { convertToApiError } from '../api/ApiError';
import type { RemovalResponse } from '../api/generated';
import { useServices } from '../contexts/ServicesContext';

export type RecordKind = 'branches' | 'coupons' | 'services' | 'staff';

export function useRemoveRecord(kind: RecordKind, recordId: string) {
  const { api } = useServices();
  const removeRecord = {
    branches: api.removeBranch,
    coupons: api.removeCoupon,
    services: api.removeService,
    staff: api.removeStaff,
  }[kind];

  return useMutation({
    mutationFn: async (): Promise<RemovalResponse> => {
      try {
        return (await removeRecord(recordId)).data;
      } catch (error) {
        // An earlier attempt deleted the record, but its response was lost.
        if (convertToApiError(error).code === 'not_found') return { isDeleted: true };
        throw error;
      }
    },
    meta: { showsOwnError: true },
  });
}

export function useReactivateRecord(kind: RecordKind, recordId: string) {
  const { api } = useServices();
  const reactivateRecord: (id: string) => Promise<unknown> = {
    branches: api.reactivateBranch,
    coupons: api.reactivateCoupon,
    services: (id: string) => api.updateService(id, { active: true }),
    staff: api.reactivateStaff,
  }[kind];
  return useMutation({ mutationFn: () => reactivateRecord(recordId) });
}
