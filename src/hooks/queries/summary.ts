import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useUserId } from './profile';
import { useDependencies } from '../../contexts/DependenciesContext';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';
import { useLiveQuery } from '../common/useLiveQuery';

/** The user's balance, PIN state, active ticket, open orders and pending top-up. */
export function useSummary() {
  const { api } = useDependencies();
  const userId = useUserId();
  return useLiveQuery(
    { type: 'summary', id: userId ?? '' },
    {
      ...PERSISTED_QUERY_OPTIONS,
      queryFn: () => api.getSummary(),
      enabled: userId !== null,
    },
  );
}

/** Reloads `query` when the live summary reports a change, such as a new order or a top-up. */
export function useRefetchOnSummaryChange({ refetch }: Pick<UseQueryResult, 'refetch'>): void {
  const summary = useSummary().data;
  const previousSummary = useRef(summary);

  useEffect(() => {
    // Structural sharing keeps the identity of `summary` until its content changes.
    if (previousSummary.current && previousSummary.current !== summary) void refetch();
    previousSummary.current = summary;
  }, [summary, refetch]);
}
