import type { PermissionResponse } from 'expo';

import type { Permission, PermissionStatus } from '../types/device';

/** Adapts a module's pair of functions that read and request one permission. */
export function createPermission(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): Permission {
  const getPermission = () => getResponse().then(convertResponse, getDeniedStatus);
  return {
    getPermission,
    async requestPermission() {
      // On Android, even a request for a granted permission pauses the app, which drops the socket.
      const status = await getPermission();
      if (status !== 'undetermined') return status;
      return requestResponse().then(
        ({ granted }) => (granted ? 'granted' : 'denied'),
        getDeniedStatus,
      );
    },
  };
}

/** Android can report 'denied' before a prompt, so `canAskAgain` takes precedence. */
function convertResponse({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function getDeniedStatus(): PermissionStatus {
  return 'denied';
}
