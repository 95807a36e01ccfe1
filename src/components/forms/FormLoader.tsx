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
  const { data, isPaused, refetch } = query;
  const [isReady, setIsReady] = useState(false);
  if (isPaused && !isReady) setIsReady(true);

  useEffect(() => {
    void refetch({ cancelRefetch: false }).then(() => setIsReady(true));
  }, [refetch]);

  if (isReady && data !== undefined) return children(data);
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
