import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Vibration } from 'react-native';

import type { Haptics } from '../types/device';
import { ignoreError } from '../utils/promises';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};
const VIBRATION_PATTERN_MS = [0, 400, 200, 400];

export const haptics: Haptics = {
  playFeedback: (feedback) => void notificationAsync(FEEDBACK_TYPES[feedback]).catch(ignoreError),
  playVibration: () => Vibration.vibrate(VIBRATION_PATTERN_MS),
};
