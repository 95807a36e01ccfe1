import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useQueue } from './queue';
import { useEmployment } from '../contexts/EmploymentContext';
import { useServices } from '../contexts/ServicesContext';

const UNPAID_BILL_PREVIEW_COUNT = 3;
// No topic reports a bill that a colleague creates.
const POLL_INTERVAL_MS = 10_000;

/** Returns the branch's tickets that have no bill, and its newest unpaid bills. */
export function useCheckoutOverview(branchId: string) {
  const { api, realtime } = useServices();
  const { salonId } = useEmployment();
  const isFocused = useIsFocused();
  const query = useQuery({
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
    refetchInterval: isFocused && POLL_INTERVAL_MS,
  });

  const { refetch } = query;
  const queueEntries = useQueue(branchId).data?.entries;
  useEffect(() => {
    if (isFocused) void refetch();
  }, [isFocused, queueEntries, refetch]);

  const bills = query.data?.unpaidBills.items;
  useEffect(() => {
    const unsubscribers = bills?.map(({ id }) =>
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
  }, [realtime, bills, refetch]);

  return query;
}
