import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** Neither function rejects: a failure resolves as 'denied'. */
export interface Permission {
  /** Resolves as 'undetermined' for as long as the system can still show its prompt. */
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and after each change. */
  addListener(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type HapticFeedback = 'success' | 'warning' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
  /** A long vibration, noticeable when the phone is not in the user's hand. */
  playVibration(): void;
}

export interface KeepAwake {
  /** Prevents the screen from sleeping until the returned function is called. */
  acquireLock(): () => void;
}

export interface QrCameraViewProps {
  /** Called repeatedly for as long as a code is visible. */
  onScan: (text: string) => void;
  onMountError: () => void;
}

export interface Camera extends Permission {
  QrCameraView: ComponentType<QrCameraViewProps>;
}

export interface CrashReporter {
  setUserId: (userId: string | null) => void;
  /** Reports the message and stack of `error`, and none of its other properties. */
  recordError: (error: Error) => void;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** 'yyyy-MM-dd' for a date, 'HH:mm' for a time. */
  value: string;
  accessibilityLabel: string;
  onChange: (value: string) => void;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export type LocationResult =
  | { status: 'available'; coordinates: Coordinates }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface LocationProvider {
  getPermission(): Promise<PermissionStatus>;
  /** Requests permission if necessary. Never rejects: a failure or timeout is 'unavailable'. */
  getPosition(): Promise<LocationResult>;
}

/** No method rejects, because the app must work without notifications. */
export interface PushNotifications extends Permission {
  /** Resolves with the Expo push token, or null after a failure or timeout. */
  getToken(): Promise<string | null>;
  /** Stops delivery to this device until the next `getToken`, and dismisses its notifications. */
  revokeToken(): Promise<void>;
  /** Calls `listener` once per tapped notification, including the one that launched the app. */
  addTapListener(listener: (data: unknown) => void): Unsubscribe;
}

/** The device state that screens share. A field is undefined until it has been read. */
export interface DeviceState {
  position?: LocationResult;
  locationPromptStatus?: 'pending' | 'finished';
  pushPermission?: PermissionStatus;
  hasPushToken?: boolean;
}
