import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Reloads a stale `query` when the user returns to its screen, which stays mounted while hidden. */
export function useRefetchOnFocus({
  refetch,
  isStale,
}: Pick<UseQueryResult, 'refetch' | 'isStale'>): void {
  const navigation = useNavigation();

  useEffect(() => {
    if (!isStale) return;
    return navigation.addListener('focus', () => void refetch({ cancelRefetch: false }));
  }, [navigation, refetch, isStale]);
}
