import type { CrashReporter } from '../types/device';
import { ignoreError } from '../utils/promises';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

/**
 * Returns a reporter that does nothing in a build without Firebase.
 *
 * Call it while the entry module loads: after that, Metro treats a failed `require` as fatal.
 */
export function createCrashReporter(): CrashReporter {
  try {
    // Loading the package throws when its native module is not linked.
    const firebase: CrashlyticsModule = require('@react-native-firebase/crashlytics');
    // This also installs the handlers for uncaught errors.
    const crashlytics = firebase.getCrashlytics();
    return {
      setUserId: (userId) => callSafely(() => firebase.setUserId(crashlytics, userId ?? '')),
      recordError: (error) => callSafely(() => firebase.recordError(crashlytics, error)),
    };
  } catch {
    return { setUserId: () => {}, recordError: () => {} };
  }
}

/** Discards a synchronous or asynchronous failure, because the error boundary is a caller. */
function callSafely(operation: () => unknown): void {
  new Promise((resolve) => resolve(operation())).catch(ignoreError);
}
