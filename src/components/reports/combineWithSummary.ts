import type { UseQueryResult } from '@tanstack/react-query';

import type { PagedQuery } from '../../hooks/common/usePagedQuery';

/** Gives a list and its totals one loading, offline or failed state, and reloads them together. */
export function combineWithSummary<Item>(
  listQuery: PagedQuery<Item>,
  summaryQuery: UseQueryResult,
): PagedQuery<Item> {
  return {
    ...listQuery,
    data: summaryQuery.data ? listQuery.data : undefined,
    error: summaryQuery.error ?? listQuery.error,
    refetch: (options) => {
      void summaryQuery.refetch(options);
      return listQuery.refetch(options);
    },
  } as PagedQuery<Item>;
}
