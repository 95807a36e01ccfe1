import Toast from 'react-native-toast-message';

let currentToast: { type: 'success' | 'error'; message: string; expiresAt: number } | null = null;

export function displayToast(type: 'success' | 'error', message: string, durationMs: number): void {
  currentToast = { type, message, expiresAt: Date.now() + durationMs };
  displayCurrentToast();
}

/** Shows the unexpired toast in the topmost host. Call it when a sheet's host unmounts. */
export function displayCurrentToast(): void {
  if (!currentToast || currentToast.expiresAt <= Date.now()) return;
  const { type, message, expiresAt } = currentToast;
  Toast.show({ type, text1: message, visibilityTime: expiresAt - Date.now() });
}
