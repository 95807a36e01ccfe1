import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, notifyManager, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import type { Session } from './Session';
import { showErrorToast } from './toasts';
import { type ApiError, convertToApiError } from '../api/ApiError';
import { appConfig } from '../config/appConfig';
import type { KeyValueStore } from '../types/device';
import { ignoreError } from '../utils/promises';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { isPersisted?: boolean };
    mutationMeta: {
      /** Without it, the caller shows the error of a failed mutation. */
      showsErrorToast?: boolean;
      /** Its success only marks queries as stale, and the next focused screen reloads its own. */
      closesScreen?: boolean;
    };
  }
}

export const QUERY_CACHE_KEY = 'plait.queryCache';
// A cache that another version stored may hold other shapes, so it is discarded.
const CACHE_VERSION = `${appConfig.version}:${appConfig.apiClientHash}`;

/** Spread into the options of a query that must be available offline after a restart. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: (failureCount, error) => failureCount < 1 && isTransientError(error) },
      hydrate: { queries: { gcTime: Infinity } },
      // The default mode would queue an offline write and send it later without the user.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (mutation.meta?.showsErrorToast) showErrorToast(error);
      },
    }),
  });
}

function isTransientError(error: unknown): boolean {
  const { code } = convertToApiError(error);
  return code === 'network' || code === 'service_unavailable';
}

/** Restores the persisted queries if they belong to the current user, then saves each change. */
export async function startCachePersistence(
  queryClient: QueryClient,
  storage: KeyValueStore,
  session: Session,
): Promise<void> {
  const persister = createAsyncStoragePersister({
    storage,
    key: QUERY_CACHE_KEY,
    // A restored error would show as a failure of the next run.
    serialize: (cache) =>
      JSON.stringify(cache, (_key, value) => (value instanceof Error ? null : value)),
  });
  const getOptions = () => ({
    queryClient,
    persister,
    buster: `${CACHE_VERSION}:${session.getUserId()}`,
  });

  // An unreadable cache is discarded by the library, and the app starts without it.
  await persistQueryClientRestore({ ...getOptions(), maxAge: Infinity }).catch(ignoreError);

  // Deferred, because `queryClient.clear()` notifies while the previous user's queries still exist.
  const saveCache = notifyManager.batchCalls(() =>
    persistQueryClientSave({
      ...getOptions(),
      dehydrateOptions: {
        shouldDehydrateMutation: () => false,
        shouldDehydrateQuery: ({ meta, state }) =>
          Boolean(meta?.isPersisted) && state.data !== undefined,
      },
    }),
  );
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (query.meta?.isPersisted && (type === 'updated' || type === 'removed')) saveCache();
  });
}
