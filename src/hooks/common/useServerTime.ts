import { useEffect, useState, useSyncExternalStore } from 'react';

import { useDependencies } from '../../contexts/DependenciesContext';
import type { Unsubscribe } from '../../types/device';

/** Returns the server's time in epoch milliseconds, updated every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const { serverClock } = useDependencies();
  const [now, setNow] = useState(() => serverClock.getCurrentTime());

  useEffect(() => {
    const timer = setInterval(() => setNow(serverClock.getCurrentTime()), intervalMs);
    return () => clearInterval(timer);
  }, [serverClock, intervalMs]);

  return now;
}

/** Counts down to the ISO 8601 timestamp `deadline`. Returns 0 after it, or without one. */
export function useSecondsUntil(deadline: string | null | undefined): number {
  const { serverClock } = useDependencies();
  return useSyncExternalStore(subscribeToSeconds, () => {
    const remainingMs = deadline ? Date.parse(deadline) - serverClock.getCurrentTime() : 0;
    return Math.max(0, Math.ceil(remainingMs / 1_000));
  });
}

function subscribeToSeconds(listener: () => void): Unsubscribe {
  const timer = setInterval(listener, 1_000);
  return () => clearInterval(timer);
}
