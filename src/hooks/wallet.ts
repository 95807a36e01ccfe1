import { useMutation, useQuery } from '@tanstack/react-query';

import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnSummaryChange } from './useRefetchOnSummaryChange';
import type { TransactionType } from '../api/generated';
import { useServices } from '../contexts/ServicesContext';
import { PERSISTED_QUERY_OPTIONS } from '../services/queryCache';
import { getMonthBounds } from '../utils/months';

export interface HistoryFilters {
  type?: TransactionType;
  /** Such as "2027-01", in the phone's time zone. */
  month?: string;
}

export function useWalletOverview() {
  const { api } = useServices();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['wallet', 'overview'],
    queryFn: async () => (await api.getWalletOverview()).data,
  });
}

export function useWalletEntries({ type, month }: HistoryFilters = {}) {
  const { api } = useServices();
  const bounds = month ? getMonthBounds(month) : undefined;
  const query = usePagedQuery({
    queryKey: ['wallet', 'entries', { type, month }],
    fetchPage: (cursor) =>
      api.listWalletEntries({ cursor, type, postedFrom: bounds?.start, postedBefore: bounds?.end }),
    isPersisted: !type && !month,
  });
  useRefetchOnSummaryChange(query);
  return query;
}

export function useBalanceRefund(transactionId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['wallet', 'refund', transactionId],
    queryFn: async () => (await api.getBalanceRefund(transactionId)).data,
  });
}

export function useRequestBalanceRefund() {
  const { api, idempotencyKeys } = useServices();
  return useMutation({
    mutationFn: (pin: string) =>
      idempotencyKeys.sendOnce(
        ['requestBalanceRefund'],
        async (options) => (await api.requestBalanceRefund({ pin }, options)).data,
      ),
    meta: { showsOwnError: true },
  });
}
