import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { QueueEntryResponse } from '../../../api/generated';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { i18n } from '../../../i18n';

/** Plays a haptic and informs screen readers when `entries` gains a waiting ticket. */
export function useArrivalAlert(entries: QueueEntryResponse[]): void {
  const { haptics } = useDependencies();
  const previousEntries = useRef(entries);

  useEffect(() => {
    const knownIds = new Set(previousEntries.current.map(({ id }) => id));
    previousEntries.current = entries;
    const arrival = entries.find(({ id, status }) => status === 'waiting' && !knownIds.has(id));
    if (!arrival) return;
    haptics.playFeedback('success');
    AccessibilityInfo.announceForAccessibility(
      i18n.t('queueConsole.arrival', { name: arrival.displayName }),
    );
  }, [entries, haptics]);
}
