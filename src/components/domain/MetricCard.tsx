import { createThemedStyles, radii, spacing } from '../../theme';
import { Badge, Column, GradientCard, Row, Skeleton, Text } from '../ui';

interface Metric {
  label: string;
  value: string;
}

interface MetricCardProps extends Metric {
  badge?: string;
  /** Smaller metrics below the main one. */
  details?: Metric[];
}

/** The gradient card that holds a screen's main metric. */
export function MetricCard({ label, value, badge, details }: MetricCardProps) {
  const styles = useStyles();
  return (
    <GradientCard style={styles.card}>
      <Column>
        <Row wrap gap="xs" justify="space-between" style={styles.heading}>
          <Text variant="secondary" color="onGradientMuted">
            {label}
          </Text>
          {badge ? <Badge tone="onGradient" label={badge} /> : null}
        </Row>
        <Text variant="amount" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      </Column>
      {details && (
        <Row wrap align="flex-start" style={styles.details}>
          {details.map((detail) => (
            <Column key={detail.label} accessible style={styles.detail}>
              <Text variant="section" color="onPrimary">
                {detail.value}
              </Text>
              <Text variant="secondary" color="onGradientMuted">
                {detail.label}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </GradientCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.lg },
  heading: { minHeight: spacing.xl },
  details: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.onGradientFill },
  detail: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
}));

const METRIC_CARD_HEIGHT = 161;
const DETAIL_CARD_HEIGHT = 200;

export function MetricCardSkeleton() {
  return <Skeleton height={METRIC_CARD_HEIGHT} borderRadius={radii.gradientCard} />;
}

export function ReportSkeleton() {
  return (
    <>
      <MetricCardSkeleton />
      <Skeleton height={DETAIL_CARD_HEIGHT} />
    </>
  );
}
