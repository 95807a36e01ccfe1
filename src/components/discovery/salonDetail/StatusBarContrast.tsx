import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useColors } from '../../../theme';

/** Keeps the status bar legible over a photo of any brightness, or over the dark fallback tile. */
export function StatusBarContrast({ hasPhoto }: { hasPhoto: boolean }) {
  const { background } = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const transparentBackground = `${background}00`;

  if (!hasPhoto) return isFocused && <StatusBar style="light" />;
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
