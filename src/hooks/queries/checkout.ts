import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useOrderMutation } from './orders';
import type { CreateOrderRequest, QuoteOrderRequest } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useIdempotentRequest } from '../common/useIdempotentRequest';

/** Returns the member's ticket that has no order yet, or null. */
export function useUnbilledTicket(
  branchId: string,
  userId: string,
  { enabled }: { enabled: boolean },
) {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['unbilledTicket', branchId, userId],
    queryFn: async () => {
      const tickets = await api.listUnbilledTickets(branchId);
      return tickets.find((ticket) => ticket.userId === userId) ?? null;
    },
    enabled,
    // A reload after a lost response would change the draft, and with it the idempotency key.
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useOrderQuote(request: QuoteOrderRequest) {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['orderQuote', request],
    queryFn: () => api.quoteOrder(request),
    enabled: request.lines.length > 0,
    placeholderData: keepPreviousData,
  });
}

export function useCreateOrder() {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useOrderMutation((request: CreateOrderRequest) =>
    sendOnce((options) => api.createOrder(request, options)),
  );
}

export function useCancelOrder(orderId: string) {
  const { api } = useDependencies();
  return useOrderMutation(() => api.cancelOrder(orderId));
}
