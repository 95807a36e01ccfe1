import { StyleSheet } from 'react-native';

import { formatReceiptReference, type ReceiptRow } from './receiptContent';
import type { OrderResponse } from '../../../api/generated';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { SalonPhoto } from '../../domain/SalonPhoto';
import { Column, ListRow, Row, Text } from '../../ui';

const ROW_TEXT_PROPS = {
  line: { label: {}, value: {} },
  deduction: { label: {}, value: { color: 'success' } },
  total: { label: { variant: 'cardTitle' }, value: { variant: 'section' } },
  note: { label: { variant: 'secondary' }, value: { variant: 'secondary' } },
} as const;

export function PaperRows({ rows }: { rows: ReceiptRow[] }) {
  return (
    <Column gap="sm" style={styles.rows}>
      {rows.map(({ variant, label, detail, value }, index) => (
        <Row key={index} accessible align="baseline" justify="space-between">
          <Text {...ROW_TEXT_PROPS[variant].label}>
            {label}
            {detail ? <Text variant="secondary">{` · ${detail}`}</Text> : null}
          </Text>
          <Text align="right" style={styles.value} {...ROW_TEXT_PROPS[variant].value}>
            {value}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

/** The salon of `order`, on the customer's screens. */
export function PaperSalonRow({ order }: { order: OrderResponse }) {
  return (
    <ListRow
      leading={<SalonPhoto salonName={order.salonName} photoUrl={order.coverUrl} />}
      title={joinDetails(order.salonName, order.branchName)}
      subtitle={formatReceiptReference(order)}
    />
  );
}

const styles = StyleSheet.create({
  rows: { paddingVertical: spacing.md },
  value: { flexShrink: 0, maxWidth: '65%' },
});
