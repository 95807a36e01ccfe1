import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, StyleSheet } from 'react-native';

import { PinDots } from './PinDots';
import { PinKeypad } from './PinKeypad';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { spacing, useColors } from '../../../theme';
import { PIN_LENGTH } from '../../../utils/pins';
import { Column, Text } from '../../ui';

interface PinPadProps {
  /** Receives the complete PIN. Resolves to the message of a refusal, or to null. */
  onComplete: (pin: string) => Promise<string | null>;
  /** Disables the keys and says why. */
  blockedReason?: string;
  heading?: ReactNode;
  action?: ReactNode;
}

/** Dots above a keypad. It has its own keys so that no third-party keyboard sees the PIN. */
export function PinPad({ onComplete, blockedReason, heading, action }: PinPadProps) {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const colors = useColors();
  const isOnline = useIsOnline();
  // A ref, because two keys can be pressed before the next render.
  const digits = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  const [refusal, setRefusal] = useState<string | null>(null);

  function setDigits(value: string, refusalMessage: string | null = null) {
    digits.current = value;
    setDigitCount(value.length);
    setRefusal(refusalMessage);
  }

  async function appendDigit(digit: string) {
    if (digits.current.length === PIN_LENGTH) return;
    setDigits(digits.current + digit);
    if (digits.current.length < PIN_LENGTH) return;

    const refusalMessage = await onComplete(digits.current);
    setDigits('', refusalMessage);
    if (refusalMessage) {
      haptics.playFeedback('error');
      AccessibilityInfo.announceForAccessibility(refusalMessage);
    }
  }

  const isSubmitting = digitCount === PIN_LENGTH;
  const disabledReason = isOnline ? blockedReason : t('common.errors.offline');

  return (
    <>
      <Column align="center" justify="center" style={styles.prompt}>
        {heading}
        <PinDots digitCount={digitCount} isInvalid={refusal !== null} />
        <Column justify="center" style={styles.status}>
          {isSubmitting ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
          ) : (
            <Text variant="label" color={isOnline ? 'danger' : 'warning'} align="center">
              {disabledReason ?? refusal}
            </Text>
          )}
        </Column>
        {action}
      </Column>
      <PinKeypad
        disabled={isSubmitting || Boolean(disabledReason)}
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.current.slice(0, -1))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, marginBottom: -spacing.sm },
  status: { minHeight: spacing.gutter },
});
