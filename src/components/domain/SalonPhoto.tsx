import { Image } from 'expo-image';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { useDependencies } from '../../contexts/DependenciesContext';
import { createThemedStyles, durations, radii, sizes } from '../../theme';
import { getInitial } from '../../utils/text';
import { Text } from '../ui';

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
  const styles = useStyles();
  const { apiUrl } = useDependencies();
  return (
    <View aria-hidden style={[styles.tile, { width, height, borderRadius }]}>
      <Text
        variant={height > sizes.illustration ? 'amount' : 'section'}
        color="accent"
        allowFontScaling={false}
      >
        {getInitial(salonName)}
      </Text>
      {photoUrl ? (
        <Image
          source={apiUrl + photoUrl}
          alt=""
          transition={durations.short}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
}));
