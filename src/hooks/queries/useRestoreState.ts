import { useEffect, useState } from 'react';

import { getProfileQueryOptions } from './profile';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { Dependencies } from '../../services/createDependencies';
import { startCachePersistence } from '../../services/queryCache';
import { restoreStoredValues } from '../../services/storedValues';
import { ignoreError } from '../../utils/promises';

type RestoreStatus = 'pending' | 'restored' | 'failed';

/** Restores the previous run's state on mount. It fails when the secure store is unreadable. */
export function useRestoreState(): { status: RestoreStatus; retryRestore: () => void } {
  const dependencies = useDependencies();
  const [status, setStatus] = useState<RestoreStatus>('pending');

  useEffect(() => {
    if (status !== 'pending') return;
    restoreState(dependencies).then(
      () => setStatus('restored'),
      () => setStatus('failed'),
    );
  }, [dependencies, status]);

  return { status, retryRestore: () => setStatus('pending') };
}

async function restoreState(dependencies: Dependencies): Promise<void> {
  const { api, session, savedRoutes, storedValues, queryClient, storage } = dependencies;
  await Promise.all([
    session.restoreCredentials(),
    savedRoutes.restoreRoutes(),
    dependencies.currencySetting.restoreCurrency(),
    restoreStoredValues(storedValues, storage),
  ]);
  await startCachePersistence(queryClient, storage, session);
  if (session.getUserId()) {
    // The profile selects the start screen. A cached one resolves without a request.
    await queryClient
      .ensureQueryData({ ...getProfileQueryOptions(api), networkMode: 'always', retry: false })
      .catch(ignoreError);
  }
}
