import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { getQueueBadge } from './branchStatus';
import type { NearbySalonResponse } from '../../../api/generated';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { createThemedStyles, radii } from '../../../theme';
import type { Coordinates } from '../../../types/device';
import { calculateBounds } from '../../../utils/geography';
import { Banner } from '../../ui';

const MAP_HEIGHT = 176;
// More markers than this overlap at the map's size. The user pans to reach the others.
const FITTED_MARKER_COUNT = 3;

interface NearbyMapProps {
  salons: NearbySalonResponse[];
  userPosition: Coordinates | null;
}

export function NearbyMap({ salons, userPosition }: NearbyMapProps) {
  const { t } = useTranslation();
  const { MapView } = useDependencies();
  const navigation = useRootNavigation();
  const styles = useStyles();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  const markers = salons.map(({ branchId, name, lat, lng, status }, index) => ({
    id: branchId,
    name,
    lat,
    lng,
    label: getQueueBadge(status).label,
    isHighlighted: index === 0,
  }));
  const fittedMarkers = markers.slice(0, FITTED_MARKER_COUNT);

  function openSalon(branchId: string) {
    const salon = salons.find((item) => item.branchId === branchId);
    if (salon) navigation.navigate('SalonDetail', { salonId: salon.salonId, branchId });
  }

  if (isUnavailable) {
    return (
      <Banner
        icon="map-outline"
        message={t('discovery.mapUnavailable')}
        action={{ label: t('common.retry'), onPress: () => setIsUnavailable(false) }}
      />
    );
  }
  return (
    <View aria-hidden={isKeyboardVisible} style={isKeyboardVisible && styles.collapsed}>
      <View style={styles.frame}>
        <MapView
          markers={markers}
          userPosition={userPosition}
          bounds={calculateBounds(userPosition ? [userPosition, ...fittedMarkers] : fittedMarkers)}
          onMarkerPress={openSalon}
          onUnavailable={() => setIsUnavailable(true)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Leaves room for search results above the keyboard. Unmounting would reload the map.
  collapsed: { height: 0, overflow: 'hidden' },
  frame: {
    height: MAP_HEIGHT,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.tint,
  },
}));
