import { useStoredValue } from '../../../hooks/common/useStoredValue';
import { usePosition } from '../../../hooks/device/position';
import { type SearchArea, useCities, useIsOutOfRange } from '../../../hooks/queries/discovery';
import type { Coordinates } from '../../../types/device';

export type CityFallbackReason = 'denied' | 'unavailable' | 'outOfRange';

interface SearchAreaState {
  /** Undefined while the position or the city list is loading, and when no city has a salon. */
  area?: SearchArea;
  coordinates?: Coordinates;
  fallbackReason?: CityFallbackReason;
}

/** Returns the remembered city while it still has salons, and otherwise the largest one. */
export function useSelectedCity(): [string | undefined, (city: string) => void] {
  const [storedCity, setStoredCity] = useStoredValue<string>('city');
  const cities = [...(useCities().data ?? [])].sort(
    (first, second) => second.salonCount - first.salonCount,
  );
  const city = cities.find(({ name }) => name === storedCity) ?? cities.at(0);
  return [city?.name, setStoredCity];
}

/** Selects where to list salons: around the user when possible, and otherwise in a city. */
export function useSearchArea(): SearchAreaState {
  const position = usePosition();
  const coordinates = position?.status === 'available' ? position.coordinates : null;
  const isOutOfRange = useIsOutOfRange(coordinates);
  const [city] = useSelectedCity();

  if (!position) return {};
  if (coordinates && !isOutOfRange) return { area: coordinates, coordinates };
  return {
    area: city ? { city } : undefined,
    fallbackReason: position.status === 'available' ? 'outOfRange' : position.status,
  };
}
