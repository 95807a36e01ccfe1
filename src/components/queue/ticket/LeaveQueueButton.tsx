import { useTranslation } from 'react-i18next';

import type { TicketResponse } from '../../../api/generated';
import { useCancelTicket } from '../../../hooks/queries/tickets';
import { ConfirmedActionButton } from '../../forms/ConfirmedActionButton';

export function LeaveQueueButton({ ticket }: { ticket: TicketResponse }) {
  const { t } = useTranslation();
  const cancelTicket = useCancelTicket(ticket.id);
  return (
    <ConfirmedActionButton
      variant="dangerLink"
      label={t('ticket.leave.action')}
      mutation={cancelTicket}
      confirmation={{
        title: t('ticket.leave.title'),
        message: t('ticket.leave.message', { number: ticket.number }),
        confirmLabel: t('ticket.leave.action'),
        cancelLabel: t('ticket.leave.stay'),
      }}
    />
  );
}
