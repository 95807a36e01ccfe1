import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { BrandMark } from './BrandMark';
import { gradients, radii, spacing } from '../../theme';

const WATERMARK_SIZE = 250;

interface GradientProps extends ViewProps {
  gradient?: keyof typeof gradients;
}

export function Gradient({ gradient = 'card', ...props }: GradientProps) {
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...props}
    />
  );
}

/** The focal card of a screen. Its text uses the 'onPrimary' and 'onGradientMuted' colors. */
export function GradientCard({ style, children, ...props }: GradientProps) {
  return (
    <Gradient style={[styles.card, style]} {...props}>
      <View style={styles.watermarkClip}>
        <View style={styles.watermark}>
          <BrandMark size={WATERMARK_SIZE} rightColor="onPrimary" />
        </View>
      </View>
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.gradientCard,
    padding: spacing.gutter,
    gap: spacing.md,
    overflow: 'hidden',
  },
  watermarkClip: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  watermark: {
    position: 'absolute',
    top: -56,
    right: -72,
    opacity: 0.1,
    transform: [{ rotate: '20deg' }],
  },
});
