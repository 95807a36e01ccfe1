import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useOrderMutation } from './orders';
import type { CreateOrderRequest, QuoteOrderRequest } from '../api/generated';
import { useEmployment } from '../contexts/EmploymentContext';
import { useServices } from '../contexts/ServicesContext';

const UNPAID_BILL_PREVIEW_COUNT = 3;
const OVERVIEW_POLL_INTERVAL_MS = 10_000;

/** Returns the branch's tickets that have no bill, and its newest unpaid bills. */
export function useCheckoutOverview(branchId: string) {
  const { api } = useServices();
  const { salonId } = useEmployment();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['checkoutOverview', salonId, branchId],
    queryFn: async () => {
      const [tickets, unpaidBills] = await Promise.all([
        api.listUnbilledTickets(branchId),
        api.listSalonOrders(salonId, {
          branchId,
          status: 'open',
          limit: UNPAID_BILL_PREVIEW_COUNT,
        }),
      ]);
      return { tickets: tickets.data, unpaidBills: unpaidBills.data };
    },
    refetchInterval: isFocused && OVERVIEW_POLL_INTERVAL_MS,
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
