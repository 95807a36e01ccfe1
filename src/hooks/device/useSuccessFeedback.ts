import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useDependencies } from '../../contexts/DependenciesContext';

/** Plays a haptic and announces `message` to screen readers when `isSuccess` becomes true. */
export function useSuccessFeedback(isSuccess: boolean, message: string): void {
  const { haptics } = useDependencies();
  useEffect(() => {
    if (!isSuccess) return;
    haptics.playFeedback('success');
    AccessibilityInfo.announceForAccessibility(message);
  }, [haptics, isSuccess, message]);
}
