import { useTranslation } from 'react-i18next';

import { RequeueButton } from './EntryButtons';
import { TapGuard } from './TapGuard';
import { TicketSummary } from './TicketSummary';
import type { FinishedTicketResponse, QueueResponse } from '../../../api/generated';
import { useFinishedTickets } from '../../../hooks/queries/queue';
import { i18n } from '../../../i18n';
import { formatBranchTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { getCalledStylistName } from '../../../utils/tickets';
import { CollapsibleSection } from '../../domain/CollapsibleSection';
import { QueryFallback, StaleDataBanner } from '../../states/QueryStatus';
import { Button, RowGroup } from '../../ui';

export function FinishedTickets({ queue }: { queue: QueueResponse }) {
  const { t } = useTranslation();
  return (
    <CollapsibleSection title={t('queueConsole.finished.title')} count={queue.finishedCount}>
      <FinishedRows queue={queue} />
    </CollapsibleSection>
  );
}

function FinishedRows({ queue }: { queue: QueueResponse }) {
  const { t } = useTranslation();
  const query = useFinishedTickets(queue);
  const waitingCount = queue.entries.filter(({ status }) => status === 'waiting').length;
  if (!query.data) return <QueryFallback query={query} />;

  return (
    <>
      <RowGroup>
        {query.data.map((ticket, index) => (
          <TapGuard key={ticket.id} layoutKey={[index, waitingCount].join()}>
            <TicketSummary
              ticket={ticket}
              detail={joinDetails(
                formatBranchTime(ticket.statusChangedAt),
                describeOutcome(ticket),
              )}
              trailing={ticket.canRequeue && <RequeueButton variant="link" ticket={ticket} />}
            />
          </TapGuard>
        ))}
      </RowGroup>
      {query.error && <StaleDataBanner query={query} />}
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('queueConsole.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

function describeOutcome(ticket: FinishedTicketResponse): string {
  const { status, removalReason: reason } = ticket;
  if (status === 'done') {
    return i18n.t('queueConsole.finished.done', { name: getCalledStylistName(ticket) });
  }
  if (status === 'no_show') return i18n.t('queueConsole.noShow.action');
  return reason
    ? i18n.t('queueConsole.finished.removed', { reason })
    : i18n.t('queueConsole.finished.left');
}
