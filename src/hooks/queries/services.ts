import { useMutation } from '@tanstack/react-query';

import { type SalonRecordOptions, useSalonRecords } from './salonRecords';
import type { CreateServiceRequest } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';

export function useSalonServices(options?: SalonRecordOptions) {
  return useSalonRecords('salonServices', useDependencies().api.listServices, options);
}

/** Updates the service `serviceId`, or creates one when it is undefined. */
export function useSaveService(serviceId: string | undefined) {
  const { api, idempotencyKeys } = useDependencies();
  const { salonId } = useEmployment();
  return useMutation({
    mutationFn: (request: CreateServiceRequest) =>
      serviceId
        ? api.updateService(serviceId, request)
        : idempotencyKeys.sendOnce(['createService', salonId, request], (options) =>
            api.createService(salonId, request, options),
          ),
    meta: { showsOwnError: true },
  });
}
