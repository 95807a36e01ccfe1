import { AccessibilityInfo } from 'react-native';

import { convertToApiError } from '../api/ApiError';
import { displayToast } from '../utils/toastDisplay';

export function showSuccessToast(message: string): void {
  displayToast({ type: 'success', message }, 2_500);
  AccessibilityInfo.announceForAccessibility(message);
}

export function showUndoToast(message: string, onUndo: () => void): void {
  displayToast({ type: 'undo', message, onUndo }, 8_000);
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  displayToast({ type: 'error', message: convertToApiError(error).message }, 5_000);
}
