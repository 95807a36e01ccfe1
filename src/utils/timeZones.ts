import { matchesSearch } from './text';

interface TimeZone {
  name: string;
  country: string;
}

/** Formats "America/Argentina/Buenos_Aires" as "Buenos Aires". */
export function formatZoneCity(zoneName: string): string {
  return zoneName.slice(zoneName.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns "Europe/" for "Europe/Paris", and an empty string for "UTC". */
export function getRegionPrefix(zoneName: string): string {
  return zoneName.slice(0, zoneName.indexOf('/') + 1);
}

/** Returns the `zones` whose name or country contains `query`. */
export function searchTimeZones<Zone extends TimeZone>(zones: Zone[], query: string): Zone[] {
  return zones.filter(({ name, country }) =>
    matchesSearch(`${name.replaceAll('_', ' ')} ${country}`, query),
  );
}
