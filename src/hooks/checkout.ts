import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useOrderMutation } from './orders';
import type { CreateOrderRequest, QuoteOrderRequest } from '../api/generated';
import { useServices } from '../contexts/ServicesContext';

export function useUnbilledTickets(branchId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['unbilledTickets', branchId],
    queryFn: async () => (await api.listUnbilledTickets(branchId)).data,
  });
}

export function useOrderQuote(request: QuoteOrderRequest) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['orderQuote', request],
    queryFn: async () => (await api.quoteOrder(request)).data,
    enabled: request.lines.length > 0,
    placeholderData: keepPreviousData,
  });
}

export function useCreateOrder() {
  const { api, idempotencyKeys } = useServices();
  return useOrderMutation((request: CreateOrderRequest) =>
    idempotencyKeys.sendOnce(['createOrder', request], (options) =>
      api.createOrder(request, options),
    ),
  );
}

export function useCancelOrder(orderId: string) {
  const { api } = useServices();
  return useOrderMutation(() => api.cancelOrder(orderId));
}
