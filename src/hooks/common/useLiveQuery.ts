import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useDependencies } from '../../contexts/DependenciesContext';
import type { Topic } from '../../services/RealtimeClient';

const FALLBACK_POLL_INTERVAL_MS = 10_000;

type LiveQueryOptions<State> = Omit<UseQueryOptions<State>, 'queryKey' | 'enabled'> & {
  enabled?: boolean;
};

export function getLiveQueryKey({ type, id }: Topic): readonly [string, string] {
  return [type, id];
}

/**
 * Loads the state of `topic` over REST with `queryFn`, then keeps it current over the socket. It
 * polls while the socket is down, because some networks block WebSockets.
 */
export function useLiveQuery<State>(
  { type, id }: Topic,
  { enabled = true, ...options }: LiveQueryOptions<State>,
): UseQueryResult<State> {
  const { realtime, queryClient } = useDependencies();
  const isLive = useStore(realtime.status, (status) => status.isLive);

  useEffect(() => {
    if (!enabled) return;
    const queryKey = getLiveQueryKey({ type, id });
    return realtime.addSubscription({
      topic: { type, id },
      onState: (state) => {
        // A REST response that is still in flight may be older than `state`.
        void queryClient.cancelQueries({ queryKey, exact: true });
        queryClient.setQueryData(queryKey, state);
      },
      onReconnect: () => void queryClient.invalidateQueries({ queryKey }),
      onRefusal: () => void queryClient.invalidateQueries(),
    });
  }, [realtime, queryClient, type, id, enabled]);

  return useQuery({
    ...options,
    enabled,
    queryKey: getLiveQueryKey({ type, id }),
    refetchInterval: !isLive && FALLBACK_POLL_INTERVAL_MS,
  });
}
