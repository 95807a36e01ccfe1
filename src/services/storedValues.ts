import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { QUERY_CACHE_KEY } from './queryCache';
import type { KeyValueStore } from '../types/device';
import { ignoreError } from '../utils/promises';

const STORAGE_KEY = 'plait.storedValues';

export type StoredValues = ReturnType<typeof createStoredValues>;

/** The store behind `useStoredValue`. */
export function createStoredValues(storage: KeyValueStore) {
  return createStore(
    persist((): Record<string, unknown> => ({}), {
      name: STORAGE_KEY,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}

export async function restoreStoredValues(
  storedValues: StoredValues,
  storage: KeyValueStore,
): Promise<void> {
  if (await storage.getItem(STORAGE_KEY)) await storedValues.persist.rehydrate();
  else await migrateStorage(storedValues, storage).catch(ignoreError);
}

/** Version 0.1 kept these values in the query cache, and stored request bodies with their keys. */
async function migrateStorage(storedValues: StoredValues, storage: KeyValueStore): Promise<void> {
  await storage.removeItem('plait.idempotencyKeys');
  const json = await storage.getItem(QUERY_CACHE_KEY);
  const queries = json ? (JSON.parse(json) as PersistedClient).clientState.queries : [];
  const entries = queries
    .filter(({ queryKey }) => queryKey[0] === 'storedValue')
    .map(({ queryKey, state }) => [queryKey[1], state.data]);
  await storedValues.setState(Object.fromEntries(entries));
}
