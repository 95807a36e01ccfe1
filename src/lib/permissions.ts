import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../types/device';

/** Returns the status that `getResponse` reports, or 'denied' when it fails. */
export async function resolvePermission(
  getResponse: () => Promise<PermissionResponse>,
): Promise<PermissionStatus> {
  try {
    return (await getResponse()).status;
  } catch {
    return 'denied';
  }
}
