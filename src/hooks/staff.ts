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
