import type { ComponentType } from 'react';

import type { Coordinates } from './device';
import type { ListNearbySalonsParams } from '../api/generated';

export type SearchArea = Coordinates | { city: string };
export type NearbyFilters = Pick<ListNearbySalonsParams, 'category' | 'search' | 'sort'>;

export interface MapMarker extends Coordinates {
  id: string;
  name: string;
  label: string;
  isHighlighted: boolean;
}

export interface MapBounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

export interface MapViewProps {
  /** Where markers overlap, the earlier one is in front. */
  markers: MapMarker[];
  userPosition: Coordinates | null;
  /** The area to fit whenever its values change. Null leaves the viewport where it is. */
  bounds: MapBounds | null;
  onMarkerPress: (markerId: string) => void;
  /** Called when the map has no API key, fails to load or times out. */
  onUnavailable: () => void;
}

export type MapView = ComponentType<MapViewProps>;
