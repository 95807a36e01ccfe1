import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { TransactionStatus } from '../../api/generated';
import { durations, sizes, spacing } from '../../theme';
import { formatMoney } from '../../utils/currency';
import { Column, GradientCard, IconCircle, Row, RowGroup, Text } from '../ui';

const STATUS_APPEARANCES = {
  succeeded: { gradient: 'called', icon: 'checkmark' },
  pending: { gradient: 'card', icon: 'time-outline' },
  failed: { gradient: 'inactive', icon: 'close' },
} as const;

interface TransactionReceiptProps {
  status: TransactionStatus;
  title: string;
  amountCents: number;
  message: string;
  /** A detail without a value is left out. */
  details: { label: string; value: string | null }[];
}

export function TransactionReceipt({
  status,
  title,
  amountCents,
  message,
  details,
}: TransactionReceiptProps) {
  const { gradient, icon } = STATUS_APPEARANCES[status];
  return (
    <>
      <GradientCard gradient={gradient} style={styles.card}>
        <Animated.View entering={ZoomIn.duration(durations.medium)}>
          <IconCircle icon={icon} tone="onGradient" size={sizes.illustration} />
        </Animated.View>
        <Column>
          <Text role="heading" variant="section" color="onPrimary" align="center">
            {title}
          </Text>
          <Text variant="amount" color="onPrimary" align="center">
            {formatMoney(Math.abs(amountCents))}
          </Text>
        </Column>
        <Text color="onGradientMuted" align="center">
          {message}
        </Text>
      </GradientCard>
      <RowGroup>
        {details.map(
          ({ label, value }) =>
            value && (
              <Row key={label} accessible justify="space-between" style={styles.detail}>
                <Text color="textMuted" style={styles.label}>
                  {label}
                </Text>
                <Text variant="button" align="right">
                  {value}
                </Text>
              </Row>
            ),
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  detail: { paddingVertical: spacing.md },
  label: { flexShrink: 0, maxWidth: '50%' },
});
