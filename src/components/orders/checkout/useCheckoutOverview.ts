import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDependencies } from '../../../contexts/DependenciesContext';
import { useEmployment } from '../../../contexts/EmploymentContext';
import { useQueue } from '../../../hooks/queries/queue';

const UNPAID_ORDER_PREVIEW_COUNT = 3;
// No topic reports an order that a colleague creates.
const POLL_INTERVAL_MS = 10_000;

/** Returns the branch's tickets that have no order, and its newest unpaid orders. */
export function useCheckoutOverview(branchId: string) {
  const { api, realtime } = useDependencies();
  const { salonId } = useEmployment();
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: ['checkoutOverview', salonId, branchId],
    queryFn: async () => {
      const [tickets, unpaidOrders] = await Promise.all([
        api.listUnbilledTickets(branchId),
        api.listSalonOrders(salonId, {
          branchId,
          status: 'open',
          limit: UNPAID_ORDER_PREVIEW_COUNT,
        }),
      ]);
      return { tickets, unpaidOrders };
    },
    refetchInterval: isFocused && POLL_INTERVAL_MS,
  });

  const { refetch } = query;
  const queueEntries = useQueue(branchId).data?.entries;
  useEffect(() => {
    if (isFocused) void refetch();
  }, [isFocused, queueEntries, refetch]);

  const orders = query.data?.unpaidOrders.items;
  useEffect(() => {
    const unsubscribers = orders?.map(({ id }) =>
      realtime.addSubscription({
        topic: { type: 'order', id },
        onState: (order) => {
          if ('status' in order && order.status !== 'open') void refetch();
        },
        onReconnect: refetch,
        onRefusal: refetch,
      }),
    );
    return () => unsubscribers?.forEach((unsubscribe) => unsubscribe());
  }, [realtime, orders, refetch]);

  return query;
}
