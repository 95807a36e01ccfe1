import { useMutation } from '@tanstack/react-query';

import { type SalonRecordOptions, useSalonRecords } from './salonRecords';
import type { CreateServiceRequest } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';
import { useIdempotentRequest } from '../common/useIdempotentRequest';

export function useSalonServices(options?: SalonRecordOptions) {
  return useSalonRecords('salonServices', useDependencies().api.listServices, options);
}

/** Updates the service `serviceId`, or creates one when it is undefined. */
export function useSaveService(serviceId: string | undefined) {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  const { salonId } = useEmployment();
  return useMutation({
    mutationFn: (request: CreateServiceRequest) =>
      serviceId
        ? api.updateService(serviceId, request)
        : sendOnce((options) => api.createService(salonId, request, options)),
  });
}
