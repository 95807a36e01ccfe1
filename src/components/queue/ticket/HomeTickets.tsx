import { useTranslation } from 'react-i18next';

import {
  describeOutcome,
  explainWindow,
  formatHeadline,
  formatPartyTicket,
  getCallWindow,
  hasEndedEarly,
} from './ticketLabels';
import type { TicketResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import {
  listSummaryTickets,
  type SummaryTickets,
  useDismissTicketOutcome,
  useTicket,
} from '../../../hooks/queries/tickets';
import { i18n } from '../../../i18n';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  type Tone,
  tones,
  useColors,
} from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { formatCallWindow, formatServiceNames, getCalledStylistName } from '../../../utils/tickets';
import { LiveBadge } from '../../states/LiveBadge';
import { Card, Column, IconButton, Row, Text } from '../../ui';

/** A card for each ticket of `summary`. A waiting companion is named on the holder's card. */
export function HomeTickets(summary: SummaryTickets) {
  const companionIds = summary.activeTicket?.partyTickets.map(({ id }) => id) ?? [];
  return listSummaryTickets(summary)
    .filter(({ id, status }) => status !== 'waiting' || !companionIds.includes(id))
    .map((ticket) =>
      hasEndedEarly(ticket) ? (
        <OutcomeCard key={ticket.id} ticket={ticket} />
      ) : (
        <ActiveTicketCard key={ticket.id} ticket={ticket} />
      ),
    );
}

function ActiveTicketCard({ ticket: summaryTicket }: { ticket: TicketResponse }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  // The summary is not resent when other customers' tickets change.
  const ticket = useTicket(summaryTicket.id).data ?? summaryTicket;
  const { number, salonName, noWindowReason } = ticket;
  const isCalled = ticket.status === 'called';
  const progress = describeProgress(ticket);

  return (
    <Card
      aria-label={t('ticket.card.label', { number, salonName, progress })}
      onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
      style={isCalled && styles.calledCard}
    >
      <Row>
        <NumberTile number={number} tone={isCalled ? 'green' : 'accent'} />
        <Column grow>
          <Text variant="cardTitle">{progress}</Text>
          <Text variant="secondary" numberOfLines={2}>
            {joinDetails(
              ticket.companionName,
              salonName,
              ticket.partyTickets.map(formatPartyTicket).join(', ') ||
                formatServiceNames(ticket.services),
            )}
          </Text>
        </Column>
        <LiveBadge isCompact />
      </Row>
      {noWindowReason && (
        <Text variant="secondary" color="warning">
          {explainWindow(ticket)}
        </Text>
      )}
    </Card>
  );
}

function OutcomeCard({ ticket }: { ticket: TicketResponse }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useDismissTicketOutcome(ticket.id);
  return (
    <Card>
      <Row>
        <NumberTile number={ticket.number} tone="warning" />
        <Column grow aria-live="polite">
          <Text variant="cardTitle">{formatHeadline(ticket)}</Text>
          <Text variant="secondary">{describeOutcome(ticket)}</Text>
        </Column>
        <IconButton
          icon="close"
          variant="plain"
          label={t('ticket.card.dismiss')}
          disabled={isPending}
          onPress={mutate}
        />
      </Row>
    </Card>
  );
}

function NumberTile({ number, tone }: { number: number; tone: Tone }) {
  const styles = useStyles();
  const backgroundColor = useColors()[tones[tone].fill];
  return (
    <Column align="center" justify="center" style={[styles.tile, { backgroundColor }]}>
      <Text variant="title" color={tones[tone].text}>
        {number}
      </Text>
    </Column>
  );
}

function describeProgress(ticket: TicketResponse): string {
  const name = getCalledStylistName(ticket);
  const window = getCallWindow(ticket);
  if (ticket.status === 'called') return i18n.t('ticket.stylistReady', { name });
  if (ticket.status !== 'waiting') return formatHeadline(ticket);
  if (ticket.noWindowReason === 'salon_closed') return i18n.t('ticket.salonClosed');
  return joinDetails(
    i18n.t('ticket.ahead', { count: ticket.ahead }),
    window && formatCallWindow(window),
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minWidth: sizes.control,
    minHeight: sizes.control,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
  },
  calledCard: { borderColor: colors.calledStripe },
}));
