import { useMutation } from '@tanstack/react-query';

import { type SalonRecordOptions, useSalonRecords } from './useSalonRecords';
import type { CreateServiceRequest } from '../api/generated';
import { useEmployment } from '../contexts/EmploymentContext';
import { useServices } from '../contexts/ServicesContext';

export function useSalonServices(options?: SalonRecordOptions) {
  return useSalonRecords('salonServices', useServices().api.listServices, options);
}

/** Updates the service `serviceId`, or creates one when it is undefined. */
export function useSaveService(serviceId: string | undefined) {
  const { api } = useServices();
  const { salonId } = useEmployment();
  return useMutation({
    mutationFn: (request: CreateServiceRequest) =>
      serviceId ? api.updateService(serviceId, request) : api.createService(salonId, request),
    meta: { showsOwnError: true },
  });
}

export function useRemoveService() {
  const { api } = useServices();
  return useMutation({
    mutationFn: async (serviceId: string) => (await api.removeService(serviceId)).data,
    meta: { showsOwnError: true },
  });
}

export function useReactivateService() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (serviceId: string) => api.updateService(serviceId, { active: true }),
  });
}
