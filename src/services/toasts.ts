import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { convertToApiError } from '../api/ApiError';

export function showSuccessToast(message: string): void {
  showToast('success', message, 2_500);
}

export function showErrorToast(error: unknown): void {
  showToast('error', convertToApiError(error).message, 5_000);
}

function showToast(type: 'success' | 'error', message: string, durationMs: number): void {
  Toast.show({ type, text1: message, visibilityTime: durationMs });
  AccessibilityInfo.announceForAccessibility(message);
}
