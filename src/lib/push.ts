import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPermission } from './permissions';
import { i18n } from '../i18n';
import type { PushNotifications } from '../types/device';
import { applyTimeout } from '../utils/promises';

// `getExpoPushTokenAsync` has no timeout of its own and can hang.
const TOKEN_TIMEOUT_MS = 10_000;

export function createPushNotifications(): PushNotifications {
  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const tappedIds = new Set<string>();

  return {
    ...createPermission(Notifications.getPermissionsAsync, async () => {
      // Android 13 shows the prompt only once a channel exists.
      await createChannels();
      return Notifications.requestPermissionsAsync();
    }),

    getToken: () => applyTimeout(fetchToken(), TOKEN_TIMEOUT_MS).catch(() => null),

    async revokeToken() {
      await Promise.allSettled([
        // Otherwise the library binds the device's next native token to the same Expo token.
        Notifications.setAutoServerRegistrationEnabledAsync(false),
        Notifications.unregisterForNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
      ]);
    },

    addTapListener(listener) {
      function handleTap({ notification: { request } }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        // The tap that launched the app can also arrive as an event.
        if (tappedIds.has(request.identifier)) return;
        tappedIds.add(request.identifier);
        listener(request.content.data);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
      const launchTap = Notifications.getLastNotificationResponse();
      if (launchTap) handleTap(launchTap);
      return () => subscription.remove();
    },
  };
}

/** The server sends these ids as `channelId`. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.allSettled([
    Notifications.setNotificationChannelAsync('visits', {
      name: i18n.t('account.notifications.channelName'),
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    }),
    Notifications.setNotificationChannelAsync('campaigns', {
      name: i18n.t('account.notifications.campaigns'),
      importance: Notifications.AndroidImportance.LOW,
    }),
  ]);
}

async function fetchToken(): Promise<string> {
  await createChannels();
  return (await Notifications.getExpoPushTokenAsync()).data;
}
