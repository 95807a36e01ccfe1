import { useState } from 'react';

import { useStoredValue } from '../../../hooks/common/useStoredValue';
import { usePosition } from '../../../hooks/device/position';
import { useCities, useIsOutOfRange } from '../../../hooks/queries/discovery';
import type { Coordinates } from '../../../types/device';
import type { SearchArea } from '../../../types/map';

export type CityFallbackReason = 'denied' | 'unavailable' | 'outOfRange';

interface SearchAreaState {
  /** Undefined while the position or the city list is loading, and when no city has a salon. */
  area?: SearchArea;
  /** Undefined when `area` is the user's position. */
  city?: string;
  /** Undefined returns to the user's position. */
  selectCity: (city: string | undefined) => void;
  coordinates?: Coordinates;
  fallbackReason?: CityFallbackReason;
}

/** Returns the stored city while it has salons, and otherwise the one with the most. */
export function useFallbackCity(): [string | undefined, (city: string) => void] {
  const [storedCity, setStoredCity] = useStoredValue<string>('city');
  const cities = [...(useCities().data ?? [])].sort(
    (first, second) => second.salonCount - first.salonCount,
  );
  const city = cities.find(({ name }) => name === storedCity) ?? cities.at(0);
  return [city?.name, setStoredCity];
}

/** Selects where to list salons: around the user, unless that fails or they choose a city. */
export function useSearchArea(): SearchAreaState {
  const position = usePosition();
  const coordinates = position?.status === 'available' ? position.coordinates : null;
  const isOutOfRange = useIsOutOfRange(coordinates);
  const [fallbackCity, setFallbackCity] = useFallbackCity();
  const [chosenCity, setChosenCity] = useState<string>();

  function selectCity(city: string | undefined) {
    if (coordinates && !isOutOfRange) setChosenCity(city);
    else if (city) setFallbackCity(city);
  }

  if (!position) return { selectCity };
  if (coordinates && !isOutOfRange) {
    const area = chosenCity ? { city: chosenCity } : coordinates;
    return { area, city: chosenCity, selectCity, coordinates };
  }
  return {
    area: fallbackCity ? { city: fallbackCity } : undefined,
    city: fallbackCity,
    selectCity,
    fallbackReason: position.status === 'available' ? 'outOfRange' : position.status,
  };
}
