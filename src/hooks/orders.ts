import { type InfiniteData, useMutation } from '@tanstack/react-query';

import { getLiveQueryKey, useLiveQuery } from './useLiveQuery';
import { usePagedQuery } from './usePagedQuery';
import type { ListSalonOrdersParams, OrderResponse, PageOrderResponse } from '../api/generated';
import { useEmployment } from '../contexts/EmploymentContext';
import { useServices } from '../contexts/ServicesContext';

const MY_ORDERS_KEY = ['myOrders'];

export function useMyOrders() {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: MY_ORDERS_KEY,
    fetchPage: (cursor) => api.listMyOrders({ cursor }),
    isPersisted: true,
  });
}

export function useSalonOrders(filters: ListSalonOrdersParams) {
  const { api } = useServices();
  const { salonId } = useEmployment();
  return usePagedQuery({
    queryKey: ['salonOrders', salonId, filters],
    fetchPage: (cursor) => api.listSalonOrders(salonId, { ...filters, cursor }),
  });
}

/** Returns the live order. It starts from the persisted list, so a receipt also opens offline. */
export function useOrder(orderId: string) {
  const { api, queryClient } = useServices();
  const listState = queryClient.getQueryState<InfiniteData<PageOrderResponse>>(MY_ORDERS_KEY);
  return useLiveQuery<OrderResponse>(
    { type: 'order', id: orderId },
    {
      queryFn: async () => (await api.getOrder(orderId)).data,
      initialData: () =>
        listState?.data?.pages.flatMap((page) => page.items).find(({ id }) => id === orderId),
      initialDataUpdatedAt: listState?.dataUpdatedAt,
    },
  );
}

/** A write whose response is the order's new state. The caller shows its error. */
export function useOrderMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<{ data: OrderResponse }>,
) {
  const { queryClient } = useServices();
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSuccess: (order) =>
      queryClient.setQueryData(getLiveQueryKey({ type: 'order', id: order.id }), order),
    meta: { showsOwnError: true },
  });
}
