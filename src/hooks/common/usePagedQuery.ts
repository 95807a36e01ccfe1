import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useIsOnline } from './useIsOnline';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
  isPersisted?: boolean;
  /** Shows the previous `queryKey`'s items while the new ones load. */
  keepsPreviousData?: boolean;
  refetchInterval?: number | false;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** Loads a `{ items, nextCursor }` list. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  enabled,
  isPersisted,
  keepsPreviousData,
  refetchInterval,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    ...(isPersisted && PERSISTED_QUERY_OPTIONS),
    queryKey,
    enabled,
    refetchInterval,
    placeholderData: keepsPreviousData && isOnline ? keepPreviousData : undefined,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages<Item>,
  });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}
