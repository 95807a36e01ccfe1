import * as Location from 'expo-location';

import { createPermission } from './permissions';
import type { LocationProvider } from '../types/device';
import { applyTimeout } from '../utils/promises';

// `getCurrentPositionAsync` has no timeout of its own and can hang.
const POSITION_TIMEOUT_MS = 8_000;
const MAX_POSITION_AGE_MS = 120_000;

const permission = createPermission(
  Location.getForegroundPermissionsAsync,
  Location.requestForegroundPermissionsAsync,
);

export const location: LocationProvider = {
  getPermission: permission.getPermission,

  async getPosition() {
    if ((await permission.requestPermission()) !== 'granted') return { status: 'denied' };
    try {
      const { coords } = await applyTimeout(readPosition(), POSITION_TIMEOUT_MS);
      return { status: 'available', coordinates: { lat: coords.latitude, lng: coords.longitude } };
    } catch {
      return { status: 'unavailable' };
    }
  },
};

async function readPosition(): Promise<Location.LocationObject> {
  const lastPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  if (lastPosition) return lastPosition;
  return Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    // With location services off, Android would otherwise open a dialog on every refresh.
    mayShowUserSettingsDialog: false,
  });
}
