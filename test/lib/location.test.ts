import * as Location from 'expo-location';

import { location } from '../../src/lib/location';
import { GRANTED } from '../support/permissions';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 48.85, longitude: 2.35 } };
const AVAILABLE_RESULT = { status: 'available', coordinates: { lat: 48.85, lng: 2.35 } };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
});

it('uses a recent position without waiting for a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await location.getPosition()).toEqual(AVAILABLE_RESULT);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('reads the current position when there is no recent one', async () => {
  expect(await location.getPosition()).toEqual(AVAILABLE_RESULT);
});

it('treats a failing permission check as denied', async () => {
  Location.getForegroundPermissionsAsync.mockRejectedValue(new Error('Module unavailable'));

  expect(await location.getPermission()).toBe('denied');
});

it('is unavailable when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Services disabled'));

  expect(await location.getPosition()).toEqual({ status: 'unavailable' });
});

it.each(['getLastKnownPositionAsync', 'getCurrentPositionAsync'])(
  'is unavailable after 8 seconds when %s hangs',
  async (functionName) => {
    Location[functionName].mockReturnValue(new Promise(() => {}));

    const result = location.getPosition();
    await jest.advanceTimersByTimeAsync(8_000);

    expect(await result).toEqual({ status: 'unavailable' });
  },
);
