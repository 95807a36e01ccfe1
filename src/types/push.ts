import type { PermissionStatus, Unsubscribe } from './device';

export interface PushNotifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves with the Expo push token, or null after a failure or timeout. */
  getToken(): Promise<string | null>;
  /** Calls `listener` once per tapped notification, including the one that launched the app. */
  addTapListener(listener: (data: unknown) => void): Unsubscribe;
}
