import { useMutation, useQuery } from '@tanstack/react-query';

import type {
  CompleteWithdrawalRequest,
  TransferRequest,
  UpdateSalonTermsRequest,
} from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useIdempotentRequest } from '../common/useIdempotentRequest';
import { usePagedQuery } from '../common/usePagedQuery';

export function useOperatorOverview() {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['operator', 'overview'],
    queryFn: () => api.getOperatorOverview(),
  });
}

export function useOperatorSalons(search: string) {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: ['operator', 'salons', search],
    fetchPage: (cursor) => api.listOperatorSalons({ search, cursor }),
    keepsPreviousData: true,
  });
}

export function useOperatorSalon(salonId: string) {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['operator', 'salon', salonId],
    queryFn: () => api.getOperatorSalon(salonId),
  });
}

export function useOperatorSettlementLines(salonId: string) {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: ['operator', 'settlementLines', salonId],
    fetchPage: (cursor) => api.listOperatorSettlementLines(salonId, { cursor }),
  });
}

export function useBlockedRefunds() {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: ['operator', 'blockedRefunds'],
    fetchPage: (cursor) => api.listBlockedRefunds({ cursor }),
  });
}

export function usePendingWithdrawals() {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: ['operator', 'pendingWithdrawals'],
    fetchPage: (cursor) => api.listPendingWithdrawals({ cursor }),
  });
}

export function useUpdateSalonTerms(salonId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (request: UpdateSalonTermsRequest) => api.updateSalonTerms(salonId, request),
  });
}

export function useRecordTransfer(salonId: string) {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    mutationFn: (request: TransferRequest) =>
      sendOnce((options) => api.recordTransfer(salonId, request, options)),
  });
}

export function useCompleteWithdrawal(transactionId: string) {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    mutationFn: (request: CompleteWithdrawalRequest) =>
      sendOnce((options) => api.completeWithdrawal(transactionId, request, options)),
  });
}
