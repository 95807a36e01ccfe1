import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { formatReceiptReference, type ReceiptRow } from './receiptContent';
import type { OrderResponse } from '../../../api/generated';
import { radii, sizes, spacing, useColors } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { SalonPhoto } from '../../domain/SalonPhoto';
import { Card, Column, ListRow, Row, Skeleton, Text } from '../../ui';

const ROW_TEXT_PROPS = {
  line: { label: {}, value: {} },
  deduction: { label: {}, value: { color: 'success' } },
  total: { label: { variant: 'cardTitle' }, value: { variant: 'section' } },
  note: { label: { variant: 'secondary' }, value: { variant: 'secondary' } },
} as const;

/** A card with a dashed line between its children. */
export function Paper({ children }: PropsWithChildren) {
  const colors = useColors();
  return (
    <Card style={styles.paper}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((section, index) => (
          <Fragment key={section.key}>
            {index > 0 && (
              // iOS draws a dashed border only when it is on all four sides.
              <Svg aria-hidden width="100%" height={2}>
                <Line
                  x1="0"
                  x2="100%"
                  y1="1"
                  y2="1"
                  stroke={colors.border}
                  strokeWidth={1.5}
                  strokeDasharray="4 4"
                />
              </Svg>
            )}
            {section}
          </Fragment>
        ))}
    </Card>
  );
}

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

/** Tells the customer who an order is from. */
export function PaperSalonRow({ order }: { order: OrderResponse }) {
  return (
    <ListRow
      leading={<SalonPhoto salonName={order.salonName} photoUrl={order.coverUrl} />}
      title={joinDetails(order.salonName, order.branchName)}
      subtitle={formatReceiptReference(order)}
    />
  );
}

export function PaperSkeleton() {
  return (
    <Paper>
      <Column align="center" gap="md" style={styles.rows}>
        <Skeleton height={sizes.touchTarget} width={sizes.touchTarget} borderRadius={radii.full} />
        <Skeleton height={spacing.xxl} width="45%" />
        <Skeleton height={spacing.md} width="60%" />
      </Column>
      <Column gap="lg" style={styles.rows}>
        <Skeleton height={spacing.lg} />
        <Skeleton height={spacing.lg} />
        <Skeleton height={spacing.xl} />
      </Column>
    </Paper>
  );
}

const styles = StyleSheet.create({
  paper: { gap: 0, paddingVertical: spacing.xs },
  rows: { paddingVertical: spacing.md },
  value: { flexShrink: 0, maxWidth: '65%' },
});
