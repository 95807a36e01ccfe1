import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientMetric } from './GradientMetric';
import type { TicketResponse } from '../../../api/generated';
import { useSecondsUntil } from '../../../hooks/common/useServerTime';
import { i18n } from '../../../i18n';
import { sizes, type Tone } from '../../../theme';
import { assertNever } from '../../../utils/assertNever';
import { formatBranchTime, formatCountdown } from '../../../utils/dates';
import { getCalledStylistName } from '../../../utils/tickets';
import { Column, InitialsCircle, Row, Text } from '../../ui';

/** The lower part of `TicketCard`: the wait, the stylist, or how the ticket ended. */
export function TicketCardFooter({ ticket }: { ticket: TicketResponse }) {
  const { t } = useTranslation();
  const name = getCalledStylistName(ticket);

  switch (ticket.status) {
    case 'waiting':
      return (
        <Row gap="sm" align="flex-start" wrap>
          <GradientMetric value={ticket.ahead} label={t('ticket.ahead')} />
          <GradientMetric
            value={t('common.duration.minutes', { minutes: ticket.etaMin })}
            label={t('ticket.estimatedWait')}
          />
          <GradientMetric value={formatBranchTime(ticket.joinedAt)} label={t('ticket.joined')} />
        </Row>
      );
    case 'called':
      return (
        <StylistRow tone="success" name={name} title={t('ticket.stylistReady', { name })}>
          {ticket.heldUntil && <HoldCountdown heldUntil={ticket.heldUntil} />}
        </StylistRow>
      );
    case 'serving':
      return (
        <StylistRow tone="accent" name={name} title={t('ticket.withStylist', { name })}>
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
  name,
  title,
  tone,
  children,
}: PropsWithChildren<{ name: string; title: string; tone: Tone }>) {
  return (
    <Row>
      <InitialsCircle name={name} tone={tone} size={sizes.control} />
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

function describeOutcome({ status, salonName, removalReason, isExpired }: TicketResponse): string {
  if (status === 'done') return i18n.t('ticket.outcome.done', { salonName });
  if (status === 'no_show') return i18n.t('ticket.outcome.no_show');
  if (removalReason) return i18n.t('ticket.outcome.removed', { reason: removalReason });
  return i18n.t(isExpired ? 'ticket.outcome.expired' : 'ticket.outcome.left');
}
