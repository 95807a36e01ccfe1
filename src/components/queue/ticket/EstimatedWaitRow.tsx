import { useTranslation } from 'react-i18next';

import { explainWindow } from './ticketLabels';
import type { TicketResponse } from '../../../api/generated';
import { ListRow } from '../../ui';

/** `etaMin`, with what it counts and why the call window differs. */
export function EstimatedWaitRow({ ticket }: { ticket: TicketResponse }) {
  const { t } = useTranslation();
  const basis = ticket.ahead
    ? t('ticket.estimate.basis', { count: ticket.ahead })
    : t('ticket.estimate.noTicketsAhead');
  const subtitle = ticket.noWindowReason
    ? t('ticket.estimate.withoutWindow')
    : [basis, explainWindow(ticket)].filter(Boolean).join('. ');
  return (
    <ListRow
      icon="hourglass-outline"
      iconTone={ticket.noWindowReason ? 'neutral' : 'accent'}
      title={t('ticket.estimate.title', { minutes: ticket.etaMin })}
      subtitle={subtitle}
    />
  );
}
