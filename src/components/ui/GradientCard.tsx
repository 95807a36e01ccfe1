import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { BrandMark } from './BrandMark';
import { gradients, radii, spacing } from '../../theme';

const WATERMARK_SIZE = 250;

interface GradientCardProps extends ViewProps {
  gradient?: keyof typeof gradients;
}

/** Only for the Plait card, the ticket and today's revenue. Its text is 'onPrimary'. */
export function GradientCard({ gradient = 'card', style, children, ...props }: GradientCardProps) {
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
      {...props}
    >
      <View style={styles.watermarkClip}>
        <View style={styles.watermark}>
          <BrandMark size={WATERMARK_SIZE} rightColor="onPrimary" />
        </View>
      </View>
      {children}
    </LinearGradient>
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
