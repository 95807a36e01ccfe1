import { useTranslation } from 'react-i18next';

import type { TicketResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useTicket } from '../../../hooks/queries/tickets';
import { i18n } from '../../../i18n';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { formatDuration } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { formatCallWindow, getCalledStylistName } from '../../../utils/tickets';
import { LiveBadge } from '../../states/LiveBadge';
import { Card, Column, Row, Text } from '../../ui';

export function ActiveTicketCard({ ticket: summaryTicket }: { ticket: TicketResponse }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  // The summary is not resent when other customers' tickets change.
  const ticket = useTicket(summaryTicket.id).data ?? summaryTicket;
  const isCalled = ticket.status === 'called';
  const progress = describeProgress(ticket);

  return (
    <Card
      aria-label={t('ticket.card.label', {
        number: ticket.number,
        salonName: ticket.salonName,
        progress,
      })}
      onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
      style={isCalled && styles.calledCard}
    >
      <Row>
        <Column
          align="center"
          justify="center"
          style={[styles.tile, isCalled && styles.calledTile]}
        >
          <Text variant="title" color={isCalled ? 'onPrimary' : 'accent'}>
            {ticket.number}
          </Text>
        </Column>
        <Column grow>
          <Text variant="cardTitle">{progress}</Text>
          <Text variant="secondary" numberOfLines={2}>
            {joinDetails(ticket.salonName, ticket.service.name)}
          </Text>
        </Column>
        <LiveBadge isCompact />
      </Row>
    </Card>
  );
}

function describeProgress(ticket: TicketResponse): string {
  const name = getCalledStylistName(ticket);
  if (ticket.status === 'called') return i18n.t('ticket.stylistReady', { name });
  if (ticket.status === 'serving') return i18n.t('ticket.withStylist', { name });
  return joinDetails(
    ticket.ahead > 0
      ? i18n.t('ticket.card.ahead', { count: ticket.ahead })
      : i18n.t('ticket.card.next'),
    describeWait(ticket),
  );
}

/** Shows the call window in place of `etaMin` when the two differ. */
function describeWait({
  etaMin,
  callWindowStart,
  callWindowEnd,
  callWindowReason,
}: TicketResponse) {
  if (callWindowReason && callWindowStart && callWindowEnd) {
    return formatCallWindow({ start: callWindowStart, end: callWindowEnd });
  }
  return etaMin > 0 && i18n.t('ticket.card.wait', { duration: formatDuration(etaMin) });
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minWidth: sizes.control,
    minHeight: sizes.control,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.tint,
  },
  calledTile: { backgroundColor: colors.successSolid },
  calledCard: { borderColor: colors.calledStripe },
}));
