import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { TicketCardFooter } from './TicketCardFooter';
import type { TicketResponse } from '../../../api/generated';
import { i18n } from '../../../i18n';
import { createThemedStyles, durations, radii, spacing, useColors } from '../../../theme';
import { Badge, Column, GradientCard, Row, Text } from '../../ui';

const NOTCH_SIZE = spacing.xl;
const STATUS_GRADIENTS = {
  waiting: 'card',
  called: 'called',
  serving: 'card',
  done: 'card',
  cancelled: 'inactive',
  no_show: 'inactive',
} as const;

export function TicketCard({ ticket }: { ticket: TicketResponse }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, number, servingNumbers } = ticket;
  const isWaiting = status === 'waiting';

  return (
    <Animated.View key={status} entering={FadeIn.duration(durations.medium)}>
      <GradientCard gradient={STATUS_GRADIENTS[status]} style={styles.card}>
        <Column align="center">
          <Text
            role="heading"
            variant={isWaiting ? 'secondary' : 'title'}
            color={isWaiting ? 'onGradientMuted' : 'onPrimary'}
            align="center"
          >
            {t(`ticket.headline.${status}`)}
          </Text>
          <Text testID="ticket-number" variant="display" color="onPrimary">
            {number}
          </Text>
          {isWaiting && servingNumbers.length > 0 && (
            <Badge
              tone="onGradient"
              label={t('ticket.nowServing', { numbers: formatNumberList(servingNumbers) })}
            />
          )}
        </Column>
        <NotchedDivider />
        <TicketCardFooter ticket={ticket} />
      </GradientCard>
    </Animated.View>
  );
}

function NotchedDivider() {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row aria-hidden gap="xs" style={styles.divider}>
      <View style={styles.notch} />
      <Column grow>
        <Svg width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.onGradientLine}
            strokeWidth={2}
            strokeDasharray={[6, 4]}
          />
        </Svg>
      </Column>
      <View style={styles.notch} />
    </Row>
  );
}

/** Formats [7, 8, 9] as "7, 8 and 9". Hermes lacks `Intl.ListFormat`. */
function formatNumberList(numbers: number[]): string {
  const leadingNumbers = numbers.slice(0, -1).join(', ');
  const lastNumber = String(numbers.at(-1));
  return leadingNumbers ? i18n.t('ticket.numberList', { leadingNumbers, lastNumber }) : lastNumber;
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm },
  divider: { marginHorizontal: -spacing.gutter - NOTCH_SIZE / 2 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
}));
