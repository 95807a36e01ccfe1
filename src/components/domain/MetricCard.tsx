import { StyleSheet } from 'react-native';

import { sizes, spacing, useColors } from '../../theme';
import { Badge, Card, Column, GradientCard, Row, Skeleton, SkeletonRows, Text } from '../ui';

const APPEARANCES = {
  plain: { Container: Card, text: 'text', muted: 'textMuted', divider: 'tint', badge: 'accent' },
  gradient: {
    Container: GradientCard,
    text: 'onPrimary',
    muted: 'onGradientMuted',
    divider: 'onGradientFill',
    badge: 'onGradient',
  },
} as const;

interface Metric {
  label: string;
  value: string;
}

interface MetricCardProps extends Metric {
  caption?: string | false;
  badge?: string;
  /** Smaller metrics below the main one. */
  details?: Metric[];
  /** 'gradient' is reserved for today's revenue. */
  variant?: keyof typeof APPEARANCES;
}

/** The card that holds a screen's main metric. */
export function MetricCard({
  label,
  value,
  caption,
  badge,
  details,
  variant = 'plain',
}: MetricCardProps) {
  const { Container, ...appearance } = APPEARANCES[variant];
  const borderTopColor = useColors()[appearance.divider];
  return (
    <Container style={styles.card}>
      <Column>
        <Row wrap gap="xs" justify="space-between" style={styles.heading}>
          <Text variant="secondary" color={appearance.muted}>
            {label}
          </Text>
          {badge ? <Badge tone={appearance.badge} label={badge} /> : null}
        </Row>
        <Text variant="amount" color={appearance.text} numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
        {caption ? (
          <Text variant="secondary" color={appearance.muted}>
            {caption}
          </Text>
        ) : null}
      </Column>
      {details && (
        <Row wrap align="flex-start" style={[styles.details, { borderTopColor }]}>
          {details.map((detail) => (
            <Column key={detail.label} accessible style={styles.detail}>
              <Text variant="section" color={appearance.text}>
                {detail.value}
              </Text>
              <Text variant="secondary" color={appearance.muted}>
                {detail.label}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.lg },
  heading: { minHeight: spacing.xl },
  details: { paddingTop: spacing.sm, borderTopWidth: 1 },
  detail: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
});

export function MetricCardSkeleton() {
  return (
    <Card>
      <Skeleton height={spacing.lg} width="35%" />
      <Skeleton height={sizes.touchTarget} width="55%" />
      <Row justify="space-between">
        <Skeleton height={sizes.touchTarget} width="28%" />
        <Skeleton height={sizes.touchTarget} width="28%" />
        <Skeleton height={sizes.touchTarget} width="28%" />
      </Row>
    </Card>
  );
}

export function ReportSkeleton() {
  return (
    <>
      <MetricCardSkeleton />
      <SkeletonRows rowCount={3} />
    </>
  );
}
