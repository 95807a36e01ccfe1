import { useMutation, useQuery } from '@tanstack/react-query';

import type { ConfirmCounterTopupRequest } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';
import { useIdempotentRequest } from '../common/useIdempotentRequest';

// The customer is waiting at the counter, so a lost socket event must not delay the result.
const PENDING_POLL_INTERVAL_MS = 10_000;

function getTopupQueryKey(topupId: string) {
  return ['topup', topupId];
}

export function useTopup(topupId: string) {
  const { api } = useDependencies();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: getTopupQueryKey(topupId),
    queryFn: () => api.getTopup(topupId),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
  });
}

export function useCreateTopup() {
  const { api, queryClient } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    mutationFn: (amountCents: number) =>
      sendOnce((options) => api.createTopup({ amountCents }, options)),
    onSuccess: (topup) => queryClient.setQueryData(getTopupQueryKey(topup.id), topup),
  });
}

export function useCancelTopup(topupId: string) {
  const { api, queryClient } = useDependencies();
  return useMutation({
    mutationFn: () => api.cancelTopup(topupId),
    onSuccess: (topup) => queryClient.setQueryData(getTopupQueryKey(topupId), topup),
  });
}

export function useTopupAllowance(branchId: string) {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['topupAllowance', branchId],
    queryFn: () => api.getTopupAllowance(branchId),
  });
}

export function usePreviewCounterTopup() {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: ({ branchId, code }: { branchId: string; code: string }) =>
      api.previewCounterTopup(branchId, { code }),
  });
}

export function useConfirmCounterTopup(branchId: string) {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    mutationFn: (request: ConfirmCounterTopupRequest) =>
      sendOnce((options) => api.confirmCounterTopup(branchId, request, options)),
  });
}
