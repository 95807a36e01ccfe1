import { useEffect } from 'react';

import { usePlayedReminderIds } from '../components/queue/voice/useVoiceReminder';
import { useRootNavigation } from '../hooks/navigation/useRootNavigation';
import { useSummary } from '../hooks/queries/summary';
import { listSummaryTickets } from '../hooks/queries/tickets';

/** Opens the Ticket screen, which plays the voice reminder, once for each call. */
export function useOpenCalledTicket(): void {
  const navigation = useRootNavigation();
  const [playedReminderIds] = usePlayedReminderIds();
  const { id: ticketId, reminderId } =
    listSummaryTickets(useSummary().data).find(
      (ticket) => ticket.reminderId && !playedReminderIds?.includes(ticket.reminderId),
    ) ?? {};

  useEffect(() => {
    if (ticketId) navigation.navigate('Ticket', { ticketId }, { pop: true });
  }, [navigation, ticketId, reminderId]);
}
