import { useMutation } from '@tanstack/react-query';

import { type SalonRecordOptions, useSalonRecords } from './useSalonRecords';
import type { UpdateStaffRequest } from '../api/generated';
import { useServices } from '../contexts/ServicesContext';

export function useSalonStaff(options?: SalonRecordOptions) {
  return useSalonRecords('salonStaff', useServices().api.listStaff, options);
}

export function useUpdateStaff(staffId: string) {
  const { api } = useServices();
  return useMutation({
    mutationFn: (request: UpdateStaffRequest) => api.updateStaff(staffId, request),
    meta: { showsOwnError: true },
  });
}

export function useRemoveStaff() {
  const { api } = useServices();
  return useMutation({
    mutationFn: async (staffId: string) => (await api.removeStaff(staffId)).data,
    meta: { showsOwnError: true },
  });
}

export function useReactivateStaff() {
  const { api } = useServices();
  return useMutation({ mutationFn: (staffId: string) => api.reactivateStaff(staffId) });
}
