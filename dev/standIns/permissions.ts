import type { PermissionStatus } from '../../src/types/device';

/** Returns 'granted' unless the tab's storage has 'denied' under `plait.dev.permission.NAME`. */
export async function getStoredPermission(
  name: 'microphone' | 'notifications',
): Promise<PermissionStatus> {
  return sessionStorage.getItem(`plait.dev.permission.${name}`) === 'denied' ? 'denied' : 'granted';
}
