import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getProfileQueryOptions } from './profile';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { Dependencies } from '../../services/createDependencies';
import { startCachePersistence } from '../../services/queryCache';
import { ignoreError } from '../../utils/promises';

/** Restores the previous run's state on mount. It fails when the secure store is unreadable. */
export function useRestoreState(): UseMutationResult<void, Error, void> {
  const dependencies = useDependencies();
  const restoration = useMutation<void, Error>({
    mutationFn: () => restoreState(dependencies),
  });
  const { mutate } = restoration;
  useEffect(() => mutate(), [mutate]);
  return restoration;
}

async function restoreState({
  api,
  session,
  savedRoutes,
  queryClient,
  storage,
}: Dependencies): Promise<void> {
  await Promise.all([session.restoreCredentials(), savedRoutes.restoreRoutes()]);
  await startCachePersistence(queryClient, storage, session);
  if (session.userId.getValue()) {
    // The profile selects the start screen. A cached one resolves without a request.
    await queryClient
      .ensureQueryData({ ...getProfileQueryOptions(api), networkMode: 'always', retry: false })
      .catch(ignoreError);
  }
}
