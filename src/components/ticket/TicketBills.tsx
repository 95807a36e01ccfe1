import { useSummary } from '../../hooks/summary';
import { OpenBillCard } from '../orders/OpenBillCard';

/** Matches open bills by branch, because staff may create a bill without its ticket. */
export function TicketBills({ branchId }: { branchId: string }) {
  const openOrders = useSummary().data?.openOrders ?? [];
  return openOrders
    .filter((order) => order.branchId === branchId)
    .map((order) => <OpenBillCard key={order.id} order={order} />);
}
