import { type InfiniteData, type MutationMeta, useMutation } from '@tanstack/react-query';

import type { ListSalonOrdersParams, OrderResponse, PageOrderResponse } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';
import { getLiveQueryKey, useLiveQuery } from '../common/useLiveQuery';
import { usePagedQuery } from '../common/usePagedQuery';

const MY_ORDERS_KEY = ['myOrders'];

export function useMyOrders() {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: MY_ORDERS_KEY,
    fetchPage: (cursor) => api.listMyOrders({ cursor }),
    isPersisted: true,
  });
}

export function useSalonOrders(filters: ListSalonOrdersParams) {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return usePagedQuery({
    queryKey: ['salonOrders', salonId, filters],
    fetchPage: (cursor) => api.listSalonOrders(salonId, { ...filters, cursor }),
  });
}

/** Returns the live order. It starts from the persisted list, so a receipt also opens offline. */
export function useOrder(orderId: string) {
  const { api, queryClient } = useDependencies();
  const listState = queryClient.getQueryState<InfiniteData<PageOrderResponse>>(MY_ORDERS_KEY);
  return useLiveQuery<OrderResponse>(
    { type: 'order', id: orderId },
    {
      queryFn: () => api.getOrder(orderId),
      initialData: () =>
        listState?.data?.pages.flatMap((page) => page.items).find(({ id }) => id === orderId),
      initialDataUpdatedAt: listState?.dataUpdatedAt,
      // The list stays current while this query has no subscription, so the next mount uses it.
      gcTime: 0,
    },
  );
}

/** A write whose response is the order's new state. The caller shows its error. */
export function useOrderMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<OrderResponse>,
  meta?: MutationMeta,
) {
  const { queryClient } = useDependencies();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(variables),
    onSuccess: (order) =>
      queryClient.setQueryData(getLiveQueryKey({ type: 'order', id: order.id }), order),
    meta,
  });
}
