import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';

/** State shared by all callers with the same `name`. It survives a restart, but not a sign-out. */
export function useStoredValue<Value>(name: string): [Value | undefined, (value: Value) => void] {
  const queryClient = useQueryClient();
  const { data } = useQuery<Value>({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['storedValue', name],
    queryFn: skipToken,
  });
  const setValue = useCallback(
    (value: Value) => void queryClient.setQueryData(['storedValue', name], value),
    [queryClient, name],
  );
  return [data, setValue];
}
