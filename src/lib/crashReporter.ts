import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../types/crashReporter';

export function createCrashReporter(): CrashReporter {
  return {
    setUserId: (userId) => void setUserId(getCrashlytics(), userId ?? ''),
    recordError: (error) => recordError(getCrashlytics(), error),
  };
}
