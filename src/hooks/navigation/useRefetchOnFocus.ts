import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Reloads `query` when the user returns to its screen, which stays mounted while hidden. */
export function useRefetchOnFocus({
  refetch,
  isEnabled,
}: Pick<UseQueryResult, 'refetch' | 'isEnabled'>): void {
  const navigation = useNavigation();

  useEffect(() => {
    if (!isEnabled) return;
    return navigation.addListener('focus', () => void refetch({ cancelRefetch: false }));
  }, [navigation, refetch, isEnabled]);
}
