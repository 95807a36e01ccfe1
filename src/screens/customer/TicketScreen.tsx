import { useTranslation } from 'react-i18next';

import type { TicketResponse } from '../../api/generated';
import { OpenOrderCard } from '../../components/orders/OpenOrderCard';
import { EstimatedWaitRow } from '../../components/queue/ticket/EstimatedWaitRow';
import { KeepAwakeBanner } from '../../components/queue/ticket/KeepAwakeBanner';
import { LeaveQueueButton } from '../../components/queue/ticket/LeaveQueueButton';
import { PostponeButton } from '../../components/queue/ticket/PostponeButton';
import { TicketCard } from '../../components/queue/ticket/TicketCard';
import { TicketDetails } from '../../components/queue/ticket/TicketDetails';
import { explainWindow, hasEndedEarly } from '../../components/queue/ticket/ticketLabels';
import { TicketProgress } from '../../components/queue/ticket/TicketProgress';
import { VoiceReminderRow } from '../../components/queue/ticket/VoiceReminderRow';
import { LiveBadge } from '../../components/states/LiveBadge';
import { QueryContent } from '../../components/states/QueryContent';
import { Banner, Button, Screen, Skeleton, SkeletonRows, StackHeader } from '../../components/ui';
import { useIsPushBlocked } from '../../hooks/queries/push';
import { useSummary } from '../../hooks/queries/summary';
import { useTicket } from '../../hooks/queries/tickets';
import type { RootScreenProps } from '../../types/navigation';

const CARD_SKELETON_HEIGHT = 280;

export function TicketScreen({ navigation, route }: RootScreenProps<'Ticket'>) {
  const { t } = useTranslation();
  const query = useTicket(route.params.ticketId);
  const name = query.data?.companionName;
  const title = name ? t('ticket.companionTitle', { name }) : t('ticket.title');
  const hasEnded = query.data && hasEndedEarly(query.data);
  return (
    <Screen
      // The key resets the scroll position, so that a call is always in view.
      key={String(query.data?.status === 'called')}
      header={<StackHeader title={title} trailing={!hasEnded && <LiveBadge />} />}
      footer={
        hasEnded &&
        !name && (
          <Button
            icon="scan-outline"
            label={t('ticket.joinAgain')}
            onPress={() => navigation.replace('Scan')}
          />
        )
      }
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
        {(ticket) => <TicketContent key={ticket.id} ticket={ticket} />}
      </QueryContent>
    </Screen>
  );
}

function TicketContent({ ticket }: { ticket: TicketResponse }) {
  const { t } = useTranslation();
  const isPushBlocked = useIsPushBlocked();
  const { status, noWindowReason } = ticket;
  const warning = noWindowReason && explainWindow(ticket);
  const isQueued = status === 'waiting' || status === 'called';
  const StatusRow = status === 'called' ? VoiceReminderRow : EstimatedWaitRow;

  return (
    <>
      <TicketCard ticket={ticket} />
      {warning && <Banner tone="warning" message={warning} />}
      <TicketOrders branchId={ticket.branchId} />
      <TicketProgress status={status}>{isQueued && <StatusRow ticket={ticket} />}</TicketProgress>
      {isQueued && isPushBlocked && <KeepAwakeBanner />}
      {isQueued && ticket.isAddedByStaff && <Banner message={t('ticket.addedByStaff')} />}
      <TicketDetails ticket={ticket} />
      {noWindowReason !== 'salon_closed' && <PostponeButton ticket={ticket} />}
      {isQueued && <LeaveQueueButton ticket={ticket} />}
    </>
  );
}

/** Matches open orders by branch, because staff may create an order without its ticket. */
function TicketOrders({ branchId }: { branchId: string }) {
  const openOrders = useSummary().data?.openOrders ?? [];
  return openOrders
    .filter((order) => order.branchId === branchId)
    .map((order) => <OpenOrderCard key={order.id} order={order} />);
}
