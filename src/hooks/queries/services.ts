import { useMutation, useQuery } from '@tanstack/react-query';

import { type SalonRecordOptions, useSalonRecords } from './salonRecords';
import type {
  CreateServiceRequest,
  TaxSettingsRequest,
  UpdateServiceRequest,
} from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';
import { useIdempotentRequest } from '../common/useIdempotentRequest';

export function useSalonServices(options?: SalonRecordOptions) {
  return useSalonRecords('salonServices', useDependencies().api.listServices, options);
}

export function useCreateService() {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  const { salonId } = useEmployment();
  return useMutation({
    mutationFn: (request: CreateServiceRequest) =>
      sendOnce((options) => api.createService(salonId, request, options)),
  });
}

export function useUpdateService() {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: ({ serviceId, changes }: { serviceId: string; changes: UpdateServiceRequest }) =>
      api.updateService(serviceId, changes),
  });
}

export function useTaxSettings() {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return useQuery({
    queryKey: ['taxSettings', salonId],
    queryFn: () => api.getTaxSettings(salonId),
  });
}

export function useUpdateTaxSettings() {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return useMutation({
    mutationFn: (changes: TaxSettingsRequest) => api.updateTaxSettings(salonId, changes),
  });
}
