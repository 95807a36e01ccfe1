import { getStoredPermission } from './permissions';
import type { PushNotifications } from '../../src/types/device';

const token = `ExponentPushToken[${crypto.randomUUID()}]`;

/** Registers a token, so that the dev server lists this tab's notifications at /dev/pushes. */
export const browserPush: PushNotifications = {
  getPermission: () => getStoredPermission('notifications'),
  requestPermission: () => getStoredPermission('notifications'),
  getToken: async () => token,
  revokeToken: async () => {},
  addTapListener: () => () => {},
};
