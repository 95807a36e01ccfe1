import * as SecureStore from 'expo-secure-store';

import type { KeyValueStore } from '../types/device';
import { applyTimeout } from '../utils/promises';

// With the default accessibility, iOS refuses access while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
// The splash screen stays visible until the first read settles.
const READ_TIMEOUT_MS = 10_000;

export const secureStore: KeyValueStore = {
  getItem: (key) => applyTimeout(SecureStore.getItemAsync(key, OPTIONS), READ_TIMEOUT_MS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
