import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { convertToApiError } from '../api/ApiError';

export function showSuccessToast(message: string): void {
  Toast.show({ type: 'success', text1: message, visibilityTime: 2_500 });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  Toast.show({ type: 'error', text1: convertToApiError(error).message, visibilityTime: 5_000 });
}
