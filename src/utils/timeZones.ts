import { matchesSearch } from './text';
import type { TimeZoneResponse } from '../api/generated';

/** Formats "America/Argentina/Buenos_Aires" as "Buenos Aires". */
export function formatZoneCity(zoneName: string): string {
  return zoneName.slice(zoneName.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns "Europe/" for "Europe/Paris", and an empty string for "UTC". */
export function getRegionPrefix(zoneName: string): string {
  return zoneName.slice(0, zoneName.indexOf('/') + 1);
}

/** Returns the `zones` whose name or country contains `query`. */
export function searchTimeZones(zones: TimeZoneResponse[], query: string): TimeZoneResponse[] {
  return zones.filter(({ name, country }) =>
    matchesSearch(`${name.replaceAll('_', ' ')} ${country}`, query),
  );
}
