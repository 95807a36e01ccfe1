import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from '../../theme';
import { applyTimeout, ignoreError } from '../../utils/promises';

// A refetch stays pending while the app is offline.
const MAX_SPINNER_DURATION_MS = 5_000;

/** Returns a pull-to-refresh control that spins for the user's pull, not for background loads. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refreshContent = async () => {
    setIsRefreshing(true);
    await applyTimeout(onRefresh(), MAX_SPINNER_DURATION_MS).catch(ignoreError);
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.accent}
      colors={[colors.primary]}
    />
  );
}
