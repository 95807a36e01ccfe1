import type { PermissionStatus, Unsubscribe } from './device';

/** No method rejects, because the app must work without notifications. */
export interface PushNotifications {
  /** Resolves as 'undetermined' for as long as the system can still show its prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves with the Expo push token, or null after a failure or timeout. */
  getToken(): Promise<string | null>;
  /** Stops delivery to this device until the next `getToken`, and dismisses its notifications. */
  revokeToken(): Promise<void>;
  /** Calls `listener` once per tapped notification, including the one that launched the app. */
  addTapListener(listener: (data: unknown) => void): Unsubscribe;
}
