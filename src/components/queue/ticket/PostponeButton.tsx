import { useTranslation } from 'react-i18next';

import type { TicketResponse } from '../../../api/generated';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { usePostponeTicket } from '../../../hooks/queries/tickets';
import { formatBranchTime } from '../../../utils/dates';
import { Banner, Button } from '../../ui';

/** "I need 10 more minutes", below the return time that it has given the salon. */
export function PostponeButton({ ticket }: { ticket: TicketResponse }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending } = usePostponeTicket(ticket.id);
  return (
    <>
      {ticket.returnsAt && (
        <Banner
          tone="success"
          message={t('ticket.postpone.returnsAt', { time: formatBranchTime(ticket.returnsAt) })}
        />
      )}
      {ticket.canPostpone && (
        <Button
          variant="secondary"
          icon="walk-outline"
          label={t('ticket.postpone.action')}
          disabled={!isOnline}
          isLoading={isPending}
          onPress={mutate}
        />
      )}
    </>
  );
}
