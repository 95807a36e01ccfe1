import { View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';

const BAR_HEIGHT = 6;

/** A decorative bar filled to `proportion`, from 0 to 1. Adjacent text states the value. */
export function ProportionBar({ proportion }: { proportion: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${proportion * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.full, backgroundColor: colors.tint },
  fill: { height: BAR_HEIGHT, borderRadius: radii.full, backgroundColor: colors.primary },
}));
