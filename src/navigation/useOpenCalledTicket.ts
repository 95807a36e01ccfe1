import { useEffect } from 'react';

import { usePlayedReminderId } from '../components/queue/voice/useVoiceReminder';
import { useRootNavigation } from '../hooks/navigation/useRootNavigation';
import { useSummary } from '../hooks/queries/summary';

/** Opens the Ticket screen, which plays the voice reminder, once for each call. */
export function useOpenCalledTicket(): void {
  const navigation = useRootNavigation();
  const [playedReminderId] = usePlayedReminderId();
  const { id: ticketId, status, reminderId } = useSummary().data?.activeTicket ?? {};
  const isNewCall = status === 'called' && reminderId !== playedReminderId;

  useEffect(() => {
    if (isNewCall && ticketId) navigation.navigate('Ticket', { ticketId }, { pop: true });
  }, [navigation, isNewCall, ticketId]);
}
