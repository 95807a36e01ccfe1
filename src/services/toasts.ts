import { AccessibilityInfo } from 'react-native';

import { convertToApiError } from '../api/ApiError';
import { displayToast } from '../utils/toastDisplay';

export function showSuccessToast(message: string): void {
  displayToast('success', message, 2_500);
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  displayToast('error', convertToApiError(error).message, 5_000);
}
