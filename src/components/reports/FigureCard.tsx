import { createThemedStyles, spacing } from '../../theme';
import { Badge, Column, GradientCard, Row, Text } from '../ui';

interface Figure {
  label: string;
  value: string;
}

interface FigureCardProps extends Figure {
  badge?: string;
  /** Smaller figures below the main one. */
  details?: Figure[];
}

/** The gradient card that holds a screen's main figure. */
export function FigureCard({ label, value, badge, details }: FigureCardProps) {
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
