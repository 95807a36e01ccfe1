import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { useForegroundEffect } from './useForegroundEffect';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { Dependencies } from '../../services/createDependencies';
import type { LocationResult } from '../../types/device';
import { calculateDistanceMeters } from '../../utils/geography';

// Successive fixes differ slightly, and each new position reloads the salon lists.
const MIN_MOVEMENT_METERS = 50;

/** Reads the position without prompting. Undefined until the first attempt has finished. */
export function usePosition(): LocationResult | undefined {
  useForegroundEffect(useRefreshPosition());
  return useStore(useDependencies().deviceState, (state) => state.position);
}

export function useRefreshPosition(): () => Promise<void> {
  const { location, deviceState } = useDependencies();
  return useCallback(async () => {
    const isGranted = (await location.getPermission()) === 'granted';
    const next: LocationResult = isGranted ? await location.getPosition() : { status: 'denied' };
    deviceState.setState(({ position }) => ({ position: filterJitter(position, next) }));
  }, [location, deviceState]);
}

/** Prompts for the permission while the system allows it, at most once per app start. */
export function useLocationPrompt(): { isPending: boolean } {
  const dependencies = useDependencies();
  useEffect(() => void promptForLocation(dependencies), [dependencies]);
  const status = useStore(dependencies.deviceState, (state) => state.locationPromptStatus);
  return { isPending: status !== 'finished' };
}

async function promptForLocation({ location, deviceState }: Dependencies): Promise<void> {
  if (deviceState.getState().locationPromptStatus) return;
  deviceState.setState({ locationPromptStatus: 'pending' });
  if ((await location.getPermission()) === 'undetermined') {
    deviceState.setState({ position: await location.getPosition() });
  }
  deviceState.setState({ locationPromptStatus: 'finished' });
}

function filterJitter(previous: LocationResult | undefined, next: LocationResult): LocationResult {
  if (previous?.status !== 'available' || next.status !== 'available') return next;
  const distance = calculateDistanceMeters(previous.coordinates, next.coordinates);
  return distance < MIN_MOVEMENT_METERS ? previous : next;
}
