import { type PropsWithChildren, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { Column, Row } from './Layout';
import { ErrorText, Text } from './Text';
import { createThemedStyles, radii, sizes, spacing, typography, useColors } from '../../theme';

interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a form control and the hint or error below it. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <Column gap="xs">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error ? <ErrorText message={error} /> : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </Column>
  );
}

export interface TextFieldProps extends FieldProps, TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <Row
        gap="sm"
        style={[styles.container, isFocused && styles.focused, Boolean(error) && styles.invalid]}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={2}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: sizes.control * 2,
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
