/** Coordinates as people type them and as map apps copy them. */
import { normalizeNumericText } from './text';
import type { Coordinates } from '../types/device';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
// NFKC has already converted a double prime into two primes.
const COORDINATE_PATTERN = new RegExp(
  `^([-+])?(${NUMBER})(?:°(?:(${NUMBER})['′’](?:(${NUMBER})["”'′’]+)?)?)?([NSEW])?$`,
);
const PAIR_PATTERNS = [/^(.+[NS])[,;\s]*(.+[EW])$/i, /^\(?(-?\d+\.\d+°?)[,;\s]+(-?\d+\.\d+°?)\)?$/];
const HEMISPHERES = { lat: 'NS', lng: 'EW' };

/** Parses "-23,5614", "48.853° N" or 48°51'10.8"N into degrees. Returns null for other text. */
export function parseCoordinate(text: string, axis: keyof Coordinates): number | null {
  const compactText = normalizeNumericText(text).replace(/\s*([°'′’"”])\s*|\s+(?=\D)/g, '$1');
  const match = COORDINATE_PATTERN.exec(compactText.toUpperCase());
  if (!match) return null;
  const [, sign, degrees, minutes, seconds, hemisphere] = match;
  if (hemisphere && (sign || !HEMISPHERES[axis].includes(hemisphere))) return null;

  const magnitude =
    parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  return sign === '-' || hemisphere === 'S' || hemisphere === 'W' ? -magnitude : magnitude;
}

/** Parses "48.8589, 2.3622" or "48.85300° N, 2.36900° E". Returns null for other text. */
export function parseCoordinatePair(text: string): Coordinates | null {
  const matches = PAIR_PATTERNS.map((pattern) => pattern.exec(normalizeNumericText(text)));
  const [, latText = '', lngText = ''] = matches.find(Boolean) ?? [];
  const lat = parseCoordinate(latText, 'lat');
  const lng = parseCoordinate(lngText, 'lng');
  return lat === null || lng === null ? null : { lat, lng };
}

/** Rounds `degrees` to 6 decimals, about 10 cm. */
export function formatCoordinate(degrees: number): string {
  return String(Number(degrees.toFixed(6)));
}

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}
