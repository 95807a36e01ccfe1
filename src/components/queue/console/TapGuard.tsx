import { useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

// Exceeds a user's reaction time to a layout change.
const GUARD_DURATION_MS = 800;

interface TapGuardProps extends ViewProps {
  /** Changes whenever the children move, or a tap on them would do something else. */
  layoutKey: string;
  /** For content that appears because of the user's own tap. */
  isInitiallySettled?: boolean;
}

/** Ignores taps briefly after it appears, and after each change of `layoutKey`. */
export function TapGuard({ layoutKey, isInitiallySettled, ...props }: TapGuardProps) {
  const [settledKey, setSettledKey] = useState(isInitiallySettled ? layoutKey : null);
  if (settledKey !== null && settledKey !== layoutKey) setSettledKey(null);

  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(layoutKey), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [layoutKey]);

  return <View pointerEvents={settledKey === layoutKey ? 'auto' : 'none'} {...props} />;
}
