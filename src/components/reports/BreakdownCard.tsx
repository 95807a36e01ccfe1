import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatMoney } from '../../utils/currency';
import { Card, Column, Row, Separator, Text } from '../ui';

export interface LabelledAmount {
  label: string;
  cents: number;
}

interface BreakdownCardProps {
  heading?: ReactNode;
  parts: LabelledAmount[];
  total: LabelledAmount;
}

/** Signed amounts above the total that they add up to. */
export function BreakdownCard({ heading, parts, total }: BreakdownCardProps) {
  return (
    <Card>
      {heading}
      <Column gap="sm">
        {parts.map((part) => (
          <AmountRow key={part.label} {...part} />
        ))}
      </Column>
      <Separator />
      <AmountRow isTotal {...total} />
    </Card>
  );
}

function AmountRow({ label, cents, isTotal }: LabelledAmount & { isTotal?: boolean }) {
  const variant = isTotal ? 'cardTitle' : 'body';
  return (
    <Row accessible justify="space-between">
      <Text variant={variant} color={isTotal ? 'text' : 'textMuted'}>
        {label}
      </Text>
      <Text variant={variant} style={styles.amount}>
        {formatMoney(cents)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0 },
});
