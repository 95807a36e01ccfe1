import { i18n } from '../i18n';
import type { Coordinates } from '../types/device';
import type { MapBounds } from '../types/map';

const METERS_PER_LAT_DEGREE = 111_195;
// About 100 m, which gives the bounds of a single point an area to fit.
const BOUNDS_PADDING_DEGREES = 0.001;

/** Returns the length of a longitude degree at `lat`, relative to a latitude degree. */
export function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** Uses the same flat projection as the server, so that both give the same distance. */
export function calculateDistanceMeters(origin: Coordinates, target: Coordinates): number {
  const eastDegrees = (target.lng - origin.lng) * getLongitudeScale(origin.lat);
  return Math.round(Math.hypot(target.lat - origin.lat, eastDegrees) * METERS_PER_LAT_DEGREE);
}

export function calculateBounds(points: Coordinates[]): MapBounds | null {
  if (points.length === 0) return null;
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng);
  return {
    south: Math.min(...latitudes) - BOUNDS_PADDING_DEGREES,
    north: Math.max(...latitudes) + BOUNDS_PADDING_DEGREES,
    west: Math.min(...longitudes) - BOUNDS_PADDING_DEGREES,
    east: Math.max(...longitudes) + BOUNDS_PADDING_DEGREES,
  };
}

/** Formats 347 as "350 m", 1234 as "1.2 km" and 12345 as "12 km". */
export function formatDistance(distanceMeters: number): string {
  const meters = Math.max(10, Math.round(distanceMeters / 10) * 10);
  if (meters < 1_000) return i18n.t('discovery.meters', { meters });
  const kilometers = Number((meters / 1_000).toFixed(meters < 10_000 ? 1 : 0));
  return i18n.t('discovery.kilometers', { kilometers });
}
