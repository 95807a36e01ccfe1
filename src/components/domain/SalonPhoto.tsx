import { Image } from 'expo-image';
import { type DimensionValue, StyleSheet } from 'react-native';

import { useDependencies } from '../../contexts/DependenciesContext';
import { durations, radii, sizes } from '../../theme';
import { getInitials } from '../../utils/text';
import { Gradient, Text } from '../ui';

interface SalonPhotoProps {
  salonName: string;
  /** Relative to the API's base URL. */
  photoUrl: string | null | undefined;
  height?: number;
  width?: DimensionValue;
  borderRadius?: number;
}

/** A salon's photo, over a tile with its initial that shows when the photo is absent or fails. */
export function SalonPhoto({
  salonName,
  photoUrl,
  height = sizes.touchTarget,
  width = height,
  borderRadius = radii.input,
}: SalonPhotoProps) {
  const { apiUrl } = useDependencies();
  return (
    <Gradient aria-hidden style={[styles.tile, { width, height, borderRadius }]}>
      <Text
        variant={height > sizes.illustration ? 'amount' : 'section'}
        color="onPrimary"
        allowFontScaling={false}
      >
        {getInitials(salonName, 1)}
      </Text>
      {photoUrl ? (
        <Image
          source={apiUrl + photoUrl}
          alt=""
          transition={durations.short}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
