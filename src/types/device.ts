export type Unsubscribe = () => void;

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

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
