import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { createThemedStyles, durations, radii, spacing } from '../../../theme';
import { PIN_LENGTH } from '../../../utils/pins';

const SHAKE_OFFSETS = [-spacing.md, spacing.md, -spacing.sm, spacing.xs, 0];

interface PinDotsProps {
  digitCount: number;
  /** The dots shake each time this becomes true. */
  isInvalid: boolean;
}

export function PinDots({ digitCount, isInvalid }: PinDotsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const translateX = useSharedValue(0);

  useEffect(() => {
    if (!isInvalid) return;
    const duration = durations.medium / SHAKE_OFFSETS.length;
    translateX.set(
      withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration }))),
    );
  }, [isInvalid, translateX]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('pin.digitsEntered', { digitCount, length: PIN_LENGTH })}
      style={[styles.dots, { transform: [{ translateX }] }]}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < digitCount && styles.filled, isInvalid && styles.invalid]}
        />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.sm },
  dot: {
    width: spacing.lg,
    height: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
