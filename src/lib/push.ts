import * as Notifications from 'expo-notifications';

import { resolvePermission } from './permissions';
import type { PushNotifications } from '../types/push';
import { applyTimeout } from '../utils/promises';

const TOKEN_TIMEOUT_MS = 10_000;

export function createPushNotifications(): PushNotifications {
  return {
    getPermission: () => resolvePermission(Notifications.getPermissionsAsync),
    requestPermission: () => resolvePermission(Notifications.requestPermissionsAsync),
    getToken: () =>
      applyTimeout(Notifications.getExpoPushTokenAsync(), TOKEN_TIMEOUT_MS).then(
        ({ data }) => data,
        () => null,
      ),
    addTapListener(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(
        ({ notification }) => listener(notification.request.content.data),
      );
      return () => subscription.remove();
    },
  };
}
