import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TicketResponse } from '../../api/generated';
import { useCancelTicket } from '../../hooks/tickets';
import { ConfirmSheet } from '../forms/ConfirmSheet';
import { Button } from '../ui';

export function LeaveQueueButton({ ticket }: { ticket: TicketResponse }) {
  const { t } = useTranslation();
  const cancelTicket = useCancelTicket(ticket.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);

  return (
    <>
      <Button
        variant="dangerLink"
        label={t('ticket.leave.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('ticket.leave.title')}
          message={t('ticket.leave.message', { number: ticket.number })}
          confirmLabel={t('ticket.leave.action')}
          cancelLabel={t('ticket.leave.stay')}
          isLoading={cancelTicket.isPending}
          errorMessage={cancelTicket.error?.message}
          onConfirm={() => cancelTicket.mutate(undefined, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
