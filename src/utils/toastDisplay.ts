import Toast from 'react-native-toast-message';

interface ToastContent {
  type: 'success' | 'error' | 'undo';
  message: string;
  onUndo?: () => void;
}

let currentToast: (ToastContent & { expiresAt: number }) | null = null;

export function displayToast(content: ToastContent, durationMs: number): void {
  currentToast = { ...content, expiresAt: Date.now() + durationMs };
  displayCurrentToast();
}

/** Shows the unexpired toast in the topmost host. Call it when a sheet's host unmounts. */
export function displayCurrentToast(): void {
  if (!currentToast || currentToast.expiresAt <= Date.now()) return;
  const { type, message, onUndo, expiresAt } = currentToast;
  Toast.show({
    type,
    text1: message,
    // Undo is within reach of a thumb.
    position: onUndo ? 'bottom' : 'top',
    visibilityTime: expiresAt - Date.now(),
    onPress: () => {
      hideUndoToast();
      onUndo?.();
    },
  });
}

export function hideUndoToast(): void {
  if (currentToast?.type !== 'undo') return;
  currentToast = null;
  Toast.hide();
}
