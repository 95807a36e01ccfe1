import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { QueryFallback } from '../states/QueryStatus';
import { Screen, StackHeader } from '../ui';

interface FormLoaderProps<Data> {
  /** The header's title until the form opens. */
  title: string;
  query: UseQueryResult<Data>;
  /** Renders the whole screen. */
  children: (data: Data) => ReactNode;
}

/** Reloads `query` before an edit form opens. If it cannot, the form opens on the cached data. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>) {
  const { data, dataUpdatedAt, isPaused, refetch } = query;
  const [reloadedAt, setReloadedAt] = useState(Infinity);
  const [isReady, setIsReady] = useState(false);
  // `refetch` resolves before the parent renders its result, so `query` can still be the old one.
  if (!isReady && (isPaused || dataUpdatedAt >= reloadedAt)) setIsReady(true);

  useEffect(() => {
    void refetch({ cancelRefetch: false }).then((result) => setReloadedAt(result.dataUpdatedAt));
  }, [refetch]);

  if (isReady && data !== undefined) return children(data);
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
