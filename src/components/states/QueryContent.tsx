import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryFallback, StaleDataBanner } from './QueryStatus';
import { useRefetchOnFocus } from '../../hooks/navigation/useRefetchOnFocus';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, with its loading, failed and offline states. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>) {
  useRefetchOnFocus(query);
  if (query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}
