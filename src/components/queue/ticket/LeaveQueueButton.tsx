import { useTranslation } from 'react-i18next';

import type { TicketResponse } from '../../../api/generated';
import { useCancelTicket } from '../../../hooks/queries/tickets';
import { ConfirmedActionButton } from '../../forms/ConfirmedActionButton';

export function LeaveQueueButton({ ticket }: { ticket: TicketResponse }) {
  const { t } = useTranslation();
  const cancelTicket = useCancelTicket(ticket.id);
  const { number, companionName: name } = ticket;
  const label = name ? t('ticket.leave.companionAction', { name }) : t('ticket.leave.action');
  const cancelsCompanions = !name && ticket.partyTickets.some(({ status }) => status !== 'serving');
  return (
    <ConfirmedActionButton
      variant="dangerLink"
      label={label}
      mutation={cancelTicket}
      confirmation={{
        title: t('ticket.leave.title', { action: label }),
        message: t(cancelsCompanions ? 'ticket.leave.partyMessage' : 'ticket.leave.message', {
          number,
        }),
        confirmLabel: label,
        cancelLabel: t(name ? 'ticket.leave.companionStay' : 'ticket.leave.stay'),
      }}
    />
  );
}
