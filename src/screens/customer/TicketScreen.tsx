import { useTranslation } from 'react-i18next';

import type { TicketResponse } from '../../api/generated';
import { OpenOrderCard } from '../../components/orders/OpenOrderCard';
import { CallWindowRow } from '../../components/queue/ticket/CallWindowRow';
import { KeepAwakeBanner } from '../../components/queue/ticket/KeepAwakeBanner';
import { LeaveQueueButton } from '../../components/queue/ticket/LeaveQueueButton';
import { TicketCard } from '../../components/queue/ticket/TicketCard';
import { TicketDetails } from '../../components/queue/ticket/TicketDetails';
import { TicketProgress } from '../../components/queue/ticket/TicketProgress';
import { VoiceReminderRow } from '../../components/queue/ticket/VoiceReminderRow';
import { LiveBadge } from '../../components/states/LiveBadge';
import { QueryContent } from '../../components/states/QueryContent';
import { Button, Screen, Skeleton, SkeletonRows, StackHeader } from '../../components/ui';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useIsPushBlocked } from '../../hooks/queries/push';
import { useSummary } from '../../hooks/queries/summary';
import { useTicket } from '../../hooks/queries/tickets';
import type { RootScreenProps } from '../../types/navigation';

const CARD_SKELETON_HEIGHT = 280;

export function TicketScreen({ route }: RootScreenProps<'Ticket'>) {
  const { t } = useTranslation();
  const query = useTicket(route.params.ticketId);
  const liveBadge = !hasEndedEarly(query.data) && <LiveBadge />;
  return (
    <Screen
      header={<StackHeader title={t('ticket.title')} trailing={liveBadge} />}
      onRefresh={query.refetch}
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <Skeleton height={CARD_SKELETON_HEIGHT} />
            <SkeletonRows rowCount={2} />
          </>
        }
      >
        {(ticket) => <TicketContent ticket={ticket} />}
      </QueryContent>
    </Screen>
  );
}

function TicketContent({ ticket }: { ticket: TicketResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isPushBlocked = useIsPushBlocked();
  const { status } = ticket;
  const isQueued = status === 'waiting' || status === 'called';
  const StatusRow = status === 'called' ? VoiceReminderRow : CallWindowRow;

  return (
    <>
      <TicketCard ticket={ticket} />
      <TicketOrders branchId={ticket.branchId} />
      <TicketProgress status={status}>{isQueued && <StatusRow ticket={ticket} />}</TicketProgress>
      {isQueued && isPushBlocked && <KeepAwakeBanner />}
      <TicketDetails ticket={ticket} />
      {isQueued && <LeaveQueueButton ticket={ticket} />}
      {hasEndedEarly(ticket) && (
        <Button
          icon="scan-outline"
          label={t('ticket.joinAgain')}
          onPress={() => navigation.replace('Scan')}
        />
      )}
    </>
  );
}

function hasEndedEarly(ticket: TicketResponse | undefined): boolean {
  return ticket?.status === 'cancelled' || ticket?.status === 'no_show';
}

/** Matches open orders by branch, because staff may create an order without its ticket. */
function TicketOrders({ branchId }: { branchId: string }) {
  const openOrders = useSummary().data?.openOrders ?? [];
  return openOrders
    .filter((order) => order.branchId === branchId)
    .map((order) => <OpenOrderCard key={order.id} order={order} />);
}
