import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';

/** Returns the server's time in epoch milliseconds, updated every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const { serverClock } = useServices();
  const [now, setNow] = useState(() => serverClock.getCurrentTime());

  useEffect(() => {
    const timer = setInterval(() => setNow(serverClock.getCurrentTime()), intervalMs);
    return () => clearInterval(timer);
  }, [serverClock, intervalMs]);

  return now;
}

/** Counts down to the ISO 8601 timestamp `deadline` and stays at 0 after it. */
export function useSecondsUntil(deadline: string): number {
  return Math.max(0, Math.ceil((Date.parse(deadline) - useServerTime(1_000)) / 1_000));
}
