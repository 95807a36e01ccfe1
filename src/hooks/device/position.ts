import { useMutation, useQuery } from '@tanstack/react-query';

import { useDependencies } from '../../contexts/DependenciesContext';
import type { LocationResult } from '../../types/device';
import { calculateDistanceMeters } from '../../utils/geography';

const POSITION_KEY = ['position'];
// Successive fixes differ slightly, and each new position reloads the salon lists.
const MIN_MOVEMENT_METERS = 50;

/** Reads the position without prompting. Undefined until the first attempt has finished. */
export function usePosition(): LocationResult | undefined {
  const { location, queryClient } = useDependencies();
  return useQuery({
    queryKey: POSITION_KEY,
    queryFn: async (): Promise<LocationResult> => {
      if ((await location.getPermission()) !== 'granted') return { status: 'denied' };
      return filterJitter(queryClient.getQueryData(POSITION_KEY), await location.getPosition());
    },
    networkMode: 'always',
  }).data;
}

/** Prompts for the permission if the user has never answered, at most once per app start. */
export function useLocationPrompt(): { isPending: boolean } {
  const { location, queryClient } = useDependencies();
  return useQuery({
    queryKey: ['locationPrompt'],
    queryFn: async () => {
      if ((await location.getPermission()) === 'undetermined') {
        const position = await location.getPosition();
        // A read that started before the answer would otherwise overwrite it with 'denied'.
        await queryClient.cancelQueries({ queryKey: POSITION_KEY });
        queryClient.setQueryData(POSITION_KEY, position);
      }
      return null;
    },
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
  });
}

function filterJitter(previous: LocationResult | undefined, next: LocationResult): LocationResult {
  if (previous?.status !== 'available' || next.status !== 'available') return next;
  const distance = calculateDistanceMeters(previous.coordinates, next.coordinates);
  return distance < MIN_MOVEMENT_METERS ? previous : next;
}

/** Reads the phone's position on demand, requesting the permission if necessary. */
export function useRequestPosition() {
  const { location } = useDependencies();
  return useMutation({ mutationFn: () => location.getPosition(), meta: { showsErrorToast: true } });
}
