import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { describeOutcome, getCallWindow } from './ticketLabels';
import { WaitMetrics } from './WaitMetrics';
import type { TicketResponse } from '../../../api/generated';
import { useSecondsUntil } from '../../../hooks/common/useServerTime';
import { sizes } from '../../../theme';
import { assertNever } from '../../../utils/assertNever';
import { formatCountdown } from '../../../utils/dates';
import { getCalledStylistName } from '../../../utils/tickets';
import { StaffAvatar } from '../../domain/StaffAvatar';
import { Column, Row, Text } from '../../ui';

/** The lower part of `TicketCard`: the wait, the stylist, or how the ticket ended. */
export function TicketCardFooter({ ticket }: { ticket: TicketResponse }) {
  const { t } = useTranslation();
  const name = getCalledStylistName(ticket);

  switch (ticket.status) {
    case 'waiting':
      return (
        <WaitMetrics isOnGradient aheadCount={ticket.ahead} callWindow={getCallWindow(ticket)} />
      );
    case 'called':
      return (
        <StylistRow ticket={ticket} title={t('ticket.stylistReady', { name })}>
          {ticket.heldUntil && <HoldCountdown heldUntil={ticket.heldUntil} />}
        </StylistRow>
      );
    case 'serving':
      return (
        <StylistRow
          ticket={ticket}
          title={t(ticket.companionName ? 'ticket.companionWithStylist' : 'ticket.withStylist', {
            name,
          })}
        >
          {t('ticket.outcome.serving')}
        </StylistRow>
      );
    case 'done':
    case 'cancelled':
    case 'no_show':
      return (
        <Text color="onGradientMuted" align="center">
          {describeOutcome(ticket)}
        </Text>
      );
    default:
      return assertNever(ticket.status);
  }
}

function StylistRow({
  ticket,
  title,
  children,
}: PropsWithChildren<{ ticket: TicketResponse; title: string }>) {
  return (
    <Row>
      <StaffAvatar
        staff={{
          id: ticket.calledStaffId ?? '',
          displayName: getCalledStylistName(ticket),
          photoUrl: ticket.calledStaffPhotoUrl,
        }}
        size={sizes.control}
      />
      <Column grow>
        <Text variant="section" color="onPrimary">
          {title}
        </Text>
        <Text variant="secondary" color="onGradientMuted">
          {children}
        </Text>
      </Column>
    </Row>
  );
}

function HoldCountdown({ heldUntil }: { heldUntil: string }) {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(heldUntil);
  return seconds > 0
    ? t('ticket.held', { countdown: formatCountdown(seconds) })
    : t('ticket.holdEnded');
}
