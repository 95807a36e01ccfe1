import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { TransactionStatus } from '../../api/generated';
import { durations, sizes, spacing } from '../../theme';
import { formatMoney } from '../../utils/currency';
import { SummaryRow } from '../domain/SummaryRow';
import { Column, IconCircle, type IconName, Paper, Text } from '../ui';

const STATUS_APPEARANCES = {
  succeeded: { tone: 'success', icon: 'checkmark' },
  pending: { tone: 'warning', icon: 'time-outline' },
  failed: { tone: 'neutral', icon: 'close' },
} as const;

interface TransactionReceiptProps {
  status: TransactionStatus;
  icon?: IconName;
  title: string;
  amountCents: number;
  message: string;
  /** A detail without a value is left out. */
  details: { label: string; value: string | null }[];
}

export function TransactionReceipt({
  status,
  icon = STATUS_APPEARANCES[status].icon,
  title,
  amountCents,
  message,
  details,
}: TransactionReceiptProps) {
  return (
    <Paper>
      <Column accessible align="center" gap="sm" style={styles.result}>
        {/* The key replays the animation when the result changes. */}
        <Animated.View key={icon} entering={ZoomIn.delay(durations.short).springify()}>
          <IconCircle icon={icon} tone={STATUS_APPEARANCES[status].tone} size={sizes.header} />
        </Animated.View>
        <Column>
          <Text variant="section" align="center">
            {title}
          </Text>
          <Text variant="amount" align="center">
            {formatMoney(Math.abs(amountCents))}
          </Text>
          <Text color="textMuted" align="center">
            {message}
          </Text>
        </Column>
      </Column>
      <Column>
        {details.map(
          ({ label, value }) => value && <SummaryRow key={label} label={label} value={value} />,
        )}
      </Column>
    </Paper>
  );
}

const styles = StyleSheet.create({
  result: { paddingVertical: spacing.xl },
});
