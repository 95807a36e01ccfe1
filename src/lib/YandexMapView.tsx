import { useEffect } from 'react';

import type { MapViewProps } from '../types/map';

export function YandexMapView({ onUnavailable }: MapViewProps) {
  useEffect(onUnavailable, [onUnavailable]);
  return null;
}
