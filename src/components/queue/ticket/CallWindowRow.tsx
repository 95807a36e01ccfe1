import { useTranslation } from 'react-i18next';

import type { TicketResponse } from '../../../api/generated';
import { useIsPushBlocked } from '../../../hooks/queries/push';
import { i18n } from '../../../i18n';
import { formatCallWindow } from '../../../utils/tickets';
import { ListRow } from '../../ui';

export function CallWindowRow({ ticket }: { ticket: TicketResponse }) {
  const { t } = useTranslation();
  const isPushBlocked = useIsPushBlocked();
  const { callWindowStart: start, callWindowEnd: end } = ticket;
  if (!start || !end) return null;

  return (
    <ListRow
      icon="walk-outline"
      title={t('ticket.likelyCalled', { window: formatCallWindow({ start, end }) })}
      subtitle={
        explainWindow(ticket) ?? t(isPushBlocked ? 'ticket.windowUpdates' : 'ticket.pushPromise')
      }
    />
  );
}

function explainWindow({
  callWindowReason,
  preferredStaffName,
  ahead,
}: TicketResponse): string | null {
  if (!callWindowReason) return null;
  const name = preferredStaffName || i18n.t('ticket.unnamedStylist');
  const reason = i18n.t(`ticket.windowReason.${callWindowReason}`, { name });
  return ahead === 0 ? i18n.t('ticket.nextBecause', { reason }) : reason;
}
