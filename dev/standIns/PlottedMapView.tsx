import { useEffect } from 'react';

import type { MapViewProps } from '../../src/types/map';

export function PlottedMapView({ onUnavailable }: MapViewProps) {
  useEffect(onUnavailable, [onUnavailable]);
  return null;
}
