import type { ComponentType } from 'react';

import type { Coordinates } from './location';

export interface MapMarker extends Coordinates {
  id: string;
  name: string;
  label: string;
  isHighlighted: boolean;
}

export interface MapViewProps {
  markers: MapMarker[];
  userPosition: Coordinates | null;
  onMarkerPress: (markerId: string) => void;
  /** Called when the map has no API key, fails to load or times out. */
  onUnavailable: () => void;
}

export type MapView = ComponentType<MapViewProps>;
