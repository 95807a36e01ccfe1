import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

/** An error that screen readers announce when it appears. iOS has no live regions. */
export function ErrorText({ message }: { message: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" variant="secondary" color="danger">
      {message}
    </Text>
  );
}
