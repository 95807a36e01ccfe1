import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { TicketCardFooter } from './TicketCardFooter';
import { formatHeadline, formatPartyTicket } from './ticketLabels';
import type { TicketResponse } from '../../../api/generated';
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
  const { status, number, partyTickets } = ticket;
  const hasSalonClosed = ticket.noWindowReason === 'salon_closed';
  const isWaiting = status === 'waiting' && !hasSalonClosed;

  return (
    <Animated.View key={status} entering={FadeIn.duration(durations.medium)}>
      <GradientCard
        gradient={hasSalonClosed ? 'inactive' : STATUS_GRADIENTS[status]}
        style={styles.card}
      >
        <Column align="center">
          <Text
            role="heading"
            variant={isWaiting ? 'secondary' : 'title'}
            color={isWaiting ? 'onGradientMuted' : 'onPrimary'}
            align="center"
          >
            {hasSalonClosed ? t('ticket.salonClosed') : formatHeadline(ticket)}
          </Text>
          <Text testID="ticket-number" variant="display" color="onPrimary">
            {number}
          </Text>
          <Row gap="xs" justify="center" wrap>
            {partyTickets.map((other) => (
              <Badge key={other.id} tone="onGradient" label={formatPartyTicket(other)} />
            ))}
          </Row>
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
