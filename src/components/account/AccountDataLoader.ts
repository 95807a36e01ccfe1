import { useEffect } from 'react';

import { useDependencies } from '../../contexts/DependenciesContext';
import { useOwnCoupons } from '../../hooks/queries/coupons';
import { useMyOrders } from '../../hooks/queries/orders';
import { useMyServiceCards } from '../../hooks/queries/serviceCards';
import { useSummary } from '../../hooks/queries/summary';
import { useWalletEntries, useWalletOverview } from '../../hooks/queries/wallet';
import { reloadResource } from '../../services/invalidation';
import { CLOCK_TOLERANCE_MS } from '../../services/ServerClock';

/** Keeps the socket open and the user's offline data current, whichever screen is open. */
export function AccountDataLoader() {
  const summary = useSummary().data;
  const overview = useWalletOverview().data;
  useWalletEntries();
  useMyOrders();
  useMyServiceCards();
  useOwnCoupons();

  useWalletReloadAt(summary?.pendingTopup?.expiresAt);
  useWalletReloadAt(summary?.pinLockedUntil);
  useWalletReloadAt(overview?.limitedUntil);
  return null;
}

/** An expiry writes no row, so the socket reports no change at its ISO 8601 `deadline`. */
function useWalletReloadAt(deadline: string | null | undefined): void {
  const { queryClient, serverClock } = useDependencies();

  useEffect(() => {
    if (!deadline) return;
    const getRemainingMs = () => Date.parse(deadline) - serverClock.getCurrentTime();
    const timer = setTimeout(() => {
      void queryClient.invalidateQueries({ queryKey: ['summary'] });
      reloadResource(queryClient, 'wallet');
    }, getRemainingMs() + CLOCK_TOLERANCE_MS);
    return () => {
      // A summary can drop the expired `deadline` before the other queries have reloaded.
      if (getRemainingMs() > CLOCK_TOLERANCE_MS) clearTimeout(timer);
    };
  }, [queryClient, serverClock, deadline]);
}
