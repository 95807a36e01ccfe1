import { useColorScheme } from 'react-native';

import { radii, sizes, spacing, typography, useColors } from '../../src/theme';
import type { DateTimeInputProps } from '../../src/types/dateTimeInput';

export function BrowserDateTimeInput({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DateTimeInputProps) {
  const colors = useColors();
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={value}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: sizes.control,
        paddingInline: spacing.md,
        border: 0,
        borderRadius: radii.button,
        background: colors.tint,
        color: colors.accent,
        colorScheme: useColorScheme(),
        fontFamily: typography.button.fontFamily,
        fontSize: typography.button.fontSize,
      }}
    />
  );
}
