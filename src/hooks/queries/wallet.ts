import { useMutation, useQuery } from '@tanstack/react-query';

import type { TransactionType, WithdrawalRequest } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';
import { getMonthBounds } from '../../utils/months';
import { useIdempotentRequest } from '../common/useIdempotentRequest';
import { usePagedQuery } from '../common/usePagedQuery';

export interface HistoryFilters {
  type?: TransactionType;
  /** Such as "2027-01", in the phone's time zone. */
  month?: string;
}

export function useWalletOverview() {
  const { api } = useDependencies();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['wallet', 'overview'],
    queryFn: () => api.getWalletOverview(),
  });
}

export function useWalletEntries({ type, month }: HistoryFilters = {}) {
  const { api } = useDependencies();
  const bounds = month ? getMonthBounds(month) : undefined;
  return usePagedQuery({
    queryKey: ['wallet', 'entries', { type, month }],
    fetchPage: (cursor) =>
      api.listWalletEntries({ cursor, type, postedFrom: bounds?.start, postedBefore: bounds?.end }),
    isPersisted: !type && !month,
  });
}

export function useWithdrawal(transactionId: string) {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['wallet', 'withdrawal', transactionId],
    queryFn: () => api.getWithdrawal(transactionId),
  });
}

export function useRequestWithdrawal() {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    mutationFn: (request: WithdrawalRequest) =>
      sendOnce((options) => api.requestWithdrawal(request, options)),
  });
}
