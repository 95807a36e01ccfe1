import { skipToken, useMutation, useQuery } from '@tanstack/react-query';

import { useOrderMutation } from './orders';
import type {
  CreateOrderRequest,
  GetOrderDraftParams,
  NoChargeRequest,
  OrderResponse,
  QuoteOrderRequest,
} from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';
import { useIdempotentRequest } from '../common/useIdempotentRequest';

export function useOrderDraft(branchId: string | undefined, params: GetOrderDraftParams) {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['orderDraft', branchId, params],
    queryFn: branchId ? () => api.getOrderDraft(branchId, params) : skipToken,
    // Loaded once for each form, whose edits a reload must not replace.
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
    gcTime: 0,
  });
}

export function useSoldProducts() {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return useQuery({
    queryKey: ['soldProducts', salonId],
    queryFn: () => api.listSoldProducts(salonId),
  });
}

/** What the signed-in staff member may do with `order`. It reloads when either of them changes. */
export function useOrderPermissions({ id, status }: OrderResponse) {
  const { api } = useDependencies();
  const { isCashier } = useEmployment();
  return useQuery({
    queryKey: ['orderPermissions', id, status, isCashier],
    queryFn: () => api.getOrderPermissions(id),
  });
}

export function useCreateOrder() {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  return useOrderMutation(
    (request: CreateOrderRequest) => sendOnce((options) => api.createOrder(request, options)),
    { closesScreen: true },
  );
}

export function useCancelOrder(orderId: string) {
  const { api } = useDependencies();
  return useOrderMutation(() => api.cancelOrder(orderId));
}

export function useWaiveTicketCharge(ticketId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (request: NoChargeRequest) => api.waiveTicketCharge(ticketId, request),
  });
}
