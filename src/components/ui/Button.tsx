import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { type ColorName, radii, sizes, spacing, tones, useColors } from '../../theme';

const VARIANT_COLORS = {
  primary: tones.primary,
  secondary: tones.accent,
  success: { text: 'onPrimary', fill: 'successSolid' },
  danger: { text: 'onPrimary', fill: 'dangerSolid' },
  dangerSecondary: tones.danger,
  link: { text: 'accent', fill: 'transparent' },
  dangerLink: { text: 'danger', fill: 'transparent' },
  onGradient: { text: 'brand', fill: 'onPrimary' },
  onGradientSecondary: tones.onGradient,
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'onPress' | 'children'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Shares the remaining width of a `Row`. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  grow,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const isLink = VARIANT_COLORS[variant].fill === 'transparent';
  const { text, fill } = disabled ? tones.neutral : VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isLink ? styles.link : { backgroundColor: colors[fill] },
        grow && styles.grow,
        style,
      ]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <Text variant="button" color={text} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: 0, gap: spacing.xs },
  grow: { flexGrow: 1, flexShrink: 1 },
});
