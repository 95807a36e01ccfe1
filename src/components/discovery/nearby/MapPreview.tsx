import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SalonMap } from './SalonMap';
import type { NearbySalonResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { createThemedStyles, radii, spacing } from '../../../theme';
import type { Coordinates } from '../../../types/device';
import { Banner, IconButton } from '../../ui';

const MAP_HEIGHT = 176;
// More markers than this overlap at the map's size.
const FITTED_MARKER_COUNT = 3;

interface MapPreviewProps {
  salons: NearbySalonResponse[];
  userPosition: Coordinates | null;
  onExpand: () => void;
}

export function MapPreview({ salons, userPosition, onExpand }: MapPreviewProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const styles = useStyles();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  if (isUnavailable) {
    return (
      <Banner
        icon="map-outline"
        message={t('discovery.map.unavailable')}
        action={{ label: t('common.retry'), onPress: () => setIsUnavailable(false) }}
      />
    );
  }
  return (
    <View aria-hidden={isKeyboardVisible} style={isKeyboardVisible && styles.collapsed}>
      <View style={styles.frame}>
        <SalonMap
          salons={salons}
          fittedCount={FITTED_MARKER_COUNT}
          highlightedSalon={salons.at(0)}
          userPosition={userPosition}
          onSalonPress={({ salonId, branchId }) =>
            navigation.navigate('SalonDetail', { salonId, branchId })
          }
          onUnavailable={() => setIsUnavailable(true)}
        />
        {salons.length > 0 && (
          <View style={styles.expandButton}>
            <IconButton
              icon="expand-outline"
              label={t('discovery.map.expand')}
              onPress={onExpand}
            />
          </View>
        )}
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
  // The map's attribution is at its bottom edge.
  expandButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
