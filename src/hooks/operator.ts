import { useMutation, useQuery } from '@tanstack/react-query';

import { usePagedQuery } from './usePagedQuery';
import type { PayoutRequest, TransferRequest, UpdateSalonTermsRequest } from '../api/generated';
import { useServices } from '../contexts/ServicesContext';

export function useOperatorOverview() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['operator', 'overview'],
    queryFn: async () => (await api.getOperatorOverview()).data,
  });
}

export function useOperatorSalons(search: string) {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: ['operator', 'salons', search],
    fetchPage: (cursor) => api.listOperatorSalons({ search, cursor }),
    keepsPreviousData: true,
  });
}

export function useOperatorSalon(salonId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['operator', 'salon', salonId],
    queryFn: async () => (await api.getOperatorSalon(salonId)).data,
  });
}

export function useOperatorStatementLines(salonId: string) {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: ['operator', 'statementLines', salonId],
    fetchPage: (cursor) => api.listOperatorStatementLines(salonId, { cursor }),
  });
}

export function useBlockedRefunds() {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: ['operator', 'blockedRefunds'],
    fetchPage: (cursor) => api.listBlockedRefunds({ cursor }),
  });
}

export function usePendingPayouts() {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: ['operator', 'pendingPayouts'],
    fetchPage: (cursor) => api.listPendingPayouts({ cursor }),
  });
}

export function useUpdateSalonTerms(salonId: string) {
  const { api } = useServices();
  return useMutation({
    mutationFn: (request: UpdateSalonTermsRequest) => api.updateSalonTerms(salonId, request),
    meta: { showsOwnError: true },
  });
}

export function useRecordTransfer(salonId: string) {
  const { api, idempotencyKeys } = useServices();
  return useMutation({
    mutationFn: (request: TransferRequest) =>
      idempotencyKeys.sendOnce(['recordTransfer', salonId, request], (options) =>
        api.recordTransfer(salonId, request, options),
      ),
    meta: { showsOwnError: true },
  });
}

export function useRecordPayout(transactionId: string) {
  const { api, idempotencyKeys } = useServices();
  return useMutation({
    mutationFn: (request: PayoutRequest) =>
      idempotencyKeys.sendOnce(['recordPayout', transactionId, request], (options) =>
        api.recordPayout(transactionId, request, options),
      ),
    meta: { showsOwnError: true },
  });
}
