import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useColors } from '../../../theme';

/** Keeps the status bar legible over a photo of any brightness. */
export function StatusBarContrast() {
  const { background } = useColors();
  const insets = useSafeAreaInsets();
  const transparentBackground = `${background}00`;

  return (
    <LinearGradient
      colors={[background, transparentBackground]}
      style={[styles.scrim, { height: insets.top + spacing.xl }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, opacity: 0.85 },
});
