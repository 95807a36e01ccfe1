import type { CrashReporter, Haptics, KeyValueStore, NetworkMonitor } from '../../src/types/device';

/** `sessionStorage` is separate for each tab, so two tabs can hold two accounts. */
export const tabStorage: KeyValueStore = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

export const browserNetwork: NetworkMonitor = {
  addListener(listener) {
    const controller = new AbortController();
    addEventListener('online', () => listener(true), { signal: controller.signal });
    addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

export const consoleHaptics: Haptics = {
  playFeedback: (feedback) => console.debug(`Haptic feedback: ${feedback}`),
  playVibration: () => console.debug('Vibration'),
};

export const consoleCrashReporter: CrashReporter = {
  setUserId: (userId) => console.debug(`Crash report user id: ${userId}`),
  recordError: (error) => console.error(error),
};
