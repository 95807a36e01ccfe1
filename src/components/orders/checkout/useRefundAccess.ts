import type { OrderResponse } from '../../../api/generated';
import { useEmployment } from '../../../contexts/EmploymentContext';
import { useServerTime } from '../../../hooks/common/useServerTime';
import { useBranches } from '../../../hooks/queries/branches';
import { useIsCashierFor } from '../../../hooks/queries/profile';
import { getBranchDay } from '../../../utils/dateRanges';

const CLOCK_INTERVAL_MS = 60_000;

/** Returns 'ownerOnly' to a cashier when the order was paid before the current branch day. */
export function useRefundAccess({ status, paidAt, userId, branchId }: OrderResponse) {
  const { isOwner } = useEmployment();
  const isCashier = useIsCashierFor(userId);
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const timeZone = useBranches().data?.find(({ id }) => id === branchId)?.timeZone;
  if (!isCashier || status !== 'paid' || !paidAt) return 'none';

  const isPaidToday = getBranchDay(Date.parse(paidAt), timeZone) >= getBranchDay(now, timeZone);
  return isOwner || isPaidToday ? 'allowed' : 'ownerOnly';
}
