import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDependencies } from '../../../contexts/DependenciesContext';
import { useEmployment } from '../../../contexts/EmploymentContext';
import { useQueue } from '../../../hooks/queries/queue';

const UNPAID_ORDER_PREVIEW_COUNT = 3;

/** Returns the branch's tickets that await an order, and its newest unpaid orders. */
export function useCheckoutOverview(branchId: string) {
  const { api } = useDependencies();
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
  });

  // The socket reports changed orders itself. Changed tickets arrive as a new state of the queue.
  const { refetch } = query;
  const queueEntries = useQueue(branchId).data?.entries;
  useEffect(() => {
    if (isFocused) void refetch();
  }, [isFocused, queueEntries, refetch]);

  return query;
}
