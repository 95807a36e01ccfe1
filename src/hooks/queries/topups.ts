import { useMutation, useQuery } from '@tanstack/react-query';

import { useRefetchOnSummaryChange } from './summary';
import { useDependencies } from '../../contexts/DependenciesContext';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';

function getTopupQueryKey(topupId: string) {
  return ['topup', topupId];
}

export function useTopup(topupId: string) {
  const { api } = useDependencies();
  const query = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: getTopupQueryKey(topupId),
    queryFn: async () => (await api.getTopup(topupId)).data,
  });
  useRefetchOnSummaryChange(query);
  return query;
}

export function useCreateTopup() {
  const { api, idempotencyKeys, queryClient } = useDependencies();
  return useMutation({
    mutationFn: (amountCents: number) =>
      idempotencyKeys.sendOnce(
        ['createTopup', amountCents],
        async (options) => (await api.createTopup({ amountCents }, options)).data,
      ),
    onSuccess: (topup) => queryClient.setQueryData(getTopupQueryKey(topup.id), topup),
    meta: { showsOwnError: true },
  });
}

export function useCancelTopup(topupId: string) {
  const { api, queryClient } = useDependencies();
  return useMutation({
    mutationFn: async () => (await api.cancelTopup(topupId)).data,
    onSuccess: (topup) => queryClient.setQueryData(getTopupQueryKey(topupId), topup),
    meta: { showsOwnError: true },
  });
}

export function usePreviewCounterTopup() {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: async ({ branchId, code }: { branchId: string; code: string }) =>
      (await api.previewCounterTopup(branchId, { code })).data,
    meta: { showsOwnError: true },
  });
}

export function useConfirmCounterTopup(branchId: string) {
  const { api, idempotencyKeys } = useDependencies();
  return useMutation({
    mutationFn: (code: string) =>
      idempotencyKeys.sendOnce(['confirmCounterTopup', branchId, code], (options) =>
        api.confirmCounterTopup(branchId, { code }, options),
      ),
    meta: { showsOwnError: true },
  });
}
