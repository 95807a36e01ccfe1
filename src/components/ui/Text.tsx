import { useEffect } from 'react';
import {
  AccessibilityInfo,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { type ColorName, type TextVariant, typography, useColors } from '../../theme';

// These variants are already large; doubling them would not fit a 320 dp screen.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1,
  amount: 1.2,
  title: 1.5,
  section: 1.8,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to 'textMuted' for the 'secondary' variant and to 'text' otherwise. */
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = variant === 'secondary' ? 'textMuted' : 'text',
  align,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}

/** An error that screen readers announce when it appears. iOS has no live regions. */
export function ErrorText({ message }: { message: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" variant="secondary" color="danger">
      {message}
    </Text>
  );
}
