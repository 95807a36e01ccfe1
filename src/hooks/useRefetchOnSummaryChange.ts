import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useSummary } from './summary';

/** Reloads `query` when the live summary reports a change, such as a new bill or a top-up. */
export function useRefetchOnSummaryChange({ refetch }: Pick<UseQueryResult, 'refetch'>): void {
  const summary = useSummary().data;
  const previousSummary = useRef(summary);

  useEffect(() => {
    // Structural sharing keeps the identity of `summary` until its content changes.
    if (previousSummary.current && previousSummary.current !== summary) void refetch();
    previousSummary.current = summary;
  }, [summary, refetch]);
}
