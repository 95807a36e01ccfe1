import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../types/device';
import { ignoreError } from '../utils/promises';

let lockCount = 0;

export const keepAwake: KeepAwake = {
  acquireLock() {
    const tag = `plait-${++lockCount}`;
    // Both calls reject on Android while the app has no current activity.
    activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => void deactivateKeepAwake(tag).catch(ignoreError);
  },
};
