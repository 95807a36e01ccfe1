import { useTranslation } from 'react-i18next';

import type { TicketResponse } from '../../api/generated';
import { LiveBadge } from '../../components/states/LiveBadge';
import { QueryContent } from '../../components/states/QueryContent';
import { CallWindowRow } from '../../components/ticket/CallWindowRow';
import { KeepAwakeBanner } from '../../components/ticket/KeepAwakeBanner';
import { LeaveQueueButton } from '../../components/ticket/LeaveQueueButton';
import { TicketBills } from '../../components/ticket/TicketBills';
import { TicketCard } from '../../components/ticket/TicketCard';
import { TicketDetails } from '../../components/ticket/TicketDetails';
import { TicketProgress } from '../../components/ticket/TicketProgress';
import { VoiceReminderRow } from '../../components/ticket/VoiceReminderRow';
import { Button, Screen, Skeleton, SkeletonRows, StackHeader } from '../../components/ui';
import { useTicket } from '../../hooks/tickets';
import { useIsPushBlocked } from '../../hooks/useIsPushBlocked';
import { useRootNavigation } from '../../hooks/useRootNavigation';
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
      <TicketBills branchId={ticket.branchId} />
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
