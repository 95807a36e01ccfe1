import { getQueueBadge } from './branchStatus';
import type { NearbySalonResponse } from '../../../api/generated';
import { useDependencies } from '../../../contexts/DependenciesContext';
import type { MapViewProps } from '../../../types/map';
import { calculateBounds } from '../../../utils/geography';

interface SalonMapProps extends Pick<MapViewProps, 'userPosition' | 'onUnavailable'> {
  salons: NearbySalonResponse[];
  /** The viewport fits this many of the first `salons`. The user pans to reach the others. */
  fittedCount: number;
  highlightedSalon: NearbySalonResponse | undefined;
  onSalonPress: (salon: NearbySalonResponse) => void;
}

export function SalonMap({
  salons,
  fittedCount,
  highlightedSalon,
  userPosition,
  onSalonPress,
  onUnavailable,
}: SalonMapProps) {
  const { MapView } = useDependencies();
  const markers = salons.map(({ branchId, name, lat, lng, status }) => ({
    id: branchId,
    name,
    lat,
    lng,
    label: getQueueBadge(status).label,
    isHighlighted: branchId === highlightedSalon?.branchId,
  }));
  const fittedMarkers = markers.slice(0, fittedCount);

  function handleMarkerPress(markerId: string) {
    const salon = salons.find(({ branchId }) => branchId === markerId);
    if (salon) onSalonPress(salon);
  }

  return (
    <MapView
      markers={markers}
      userPosition={userPosition}
      bounds={calculateBounds(userPosition ? [userPosition, ...fittedMarkers] : fittedMarkers)}
      onMarkerPress={handleMarkerPress}
      onUnavailable={onUnavailable}
    />
  );
}
