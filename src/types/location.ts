import type { PermissionStatus } from './device';

export interface Coordinates {
  lat: number;
  lng: number;
}

export type LocationResult =
  | { status: 'available'; coordinates: Coordinates }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface LocationProvider {
  getPermission(): Promise<PermissionStatus>;
  /** Requests permission if necessary. Never rejects: a failure or timeout is 'unavailable'. */
  getPosition(): Promise<LocationResult>;
}
