/** The operator's transfers, settlement runs and withdrawals. */
import { useMutation, useQuery } from '@tanstack/react-query';

import type {
  CompleteWithdrawalRequest,
  RunPaymentRequest,
  TransferRequest,
} from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useIdempotentRequest } from '../common/useIdempotentRequest';
import { usePagedQuery } from '../common/usePagedQuery';

export function useOperatorSettlementLines(salonId: string) {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: ['operator', 'settlementLines', salonId],
    fetchPage: (cursor) => api.listOperatorSettlementLines(salonId, { cursor }),
  });
}

/** `owedCents` is the settlement balance that the operator sees. */
export function useRecordTransfer(salonId: string, owedCents: number) {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    mutationFn: (request: TransferRequest) =>
      sendOnce((options) =>
        api.recordTransfer(salonId, { ...request, expectedAmountCents: owedCents }, options),
      ),
  });
}

export function useReverseTransfer(entryId: string) {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    mutationFn: (reason: string) =>
      sendOnce((options) => api.reverseTransfer(entryId, { reason }, options)),
  });
}

export function useSettlementRuns() {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: ['operator', 'runs'],
    fetchPage: (cursor) => api.listSettlementRuns({ cursor }),
  });
}

export function useSettlementRun(runId: string) {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['operator', 'run', runId],
    queryFn: () => api.getSettlementRun(runId),
  });
}

export function useStartSettlementRun() {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useMutation({ mutationFn: () => sendOnce((options) => api.startSettlementRun(options)) });
}

export function useMarkRunPaid(runId: string) {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    mutationFn: (request: RunPaymentRequest) =>
      sendOnce((options) => api.markSettlementRunPaid(runId, request, options)),
  });
}

export function useCloseSettlementRun(runId: string) {
  const { api } = useDependencies();
  return useMutation({ mutationFn: () => api.closeSettlementRun(runId) });
}

export function usePendingWithdrawals() {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: ['operator', 'pendingWithdrawals'],
    fetchPage: (cursor) => api.listPendingWithdrawals({ cursor }),
  });
}

export function useCompletedWithdrawals() {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: ['operator', 'completedWithdrawals'],
    fetchPage: (cursor) => api.listCompletedWithdrawals({ cursor }),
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

export function useReverseWithdrawalCompletion(entryId: string) {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    mutationFn: (reason: string) =>
      sendOnce((options) => api.reverseWithdrawalCompletion(entryId, { reason }, options)),
  });
}
