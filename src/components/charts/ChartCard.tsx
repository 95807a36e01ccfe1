import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { PLOT_HEIGHT } from './BarPlot';
import { spacing } from '../../theme';
import { Card, Row, Skeleton, SkeletonColumns, Text } from '../ui';

export function ChartCard({
  title,
  summary,
  children,
}: PropsWithChildren<{ title: string; summary: string }>) {
  return (
    <Card style={styles.card}>
      <Row wrap gap="xs" justify="space-between">
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        <Text variant="cardTitle" color="accent">
          {summary}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

export function ChartCardSkeleton() {
  return (
    <Card>
      <Skeleton height={spacing.lg} width="35%" />
      <SkeletonColumns columnCount={15} height={PLOT_HEIGHT} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.none, paddingVertical: spacing.md },
});
