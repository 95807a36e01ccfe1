import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Card, Row, Text } from '../ui';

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

const styles = StyleSheet.create({
  card: { gap: spacing.none, paddingVertical: spacing.md },
});
