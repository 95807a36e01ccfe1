import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useClipPlayer } from './useClipPlayer';
import type { TicketResponse } from '../../../api/generated';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { useStoredValue } from '../../../hooks/common/useStoredValue';
import { getCalledStylistName } from '../../../utils/tickets';

// A holder and their companions can be called at the same time, and each several times.
const MAX_STORED_REMINDER_COUNT = 20;

export function usePlayedReminderIds() {
  return useStoredValue<string[]>('playedReminderIds');
}

/** Plays each reminder of a called `ticket` once, across reconnects and restarts. */
export function useVoiceReminder(ticket: TicketResponse) {
  const { t } = useTranslation();
  const { haptics, speech } = useDependencies();
  const isFocused = useIsFocused();
  const { isPlaying, playClip, stopClip } = useClipPlayer();
  const [playedIds = [], setPlayedIds] = usePlayedReminderIds();
  const { number, reminderId, audioUrl } = ticket;
  const callText = t('ticket.reminder.speech', { number, name: getCalledStylistName(ticket) });

  function speakCall() {
    speech.speakText(callText);
    haptics.playVibration();
  }

  function playReminder() {
    if (audioUrl) {
      playClip({ url: audioUrl }).catch(speakCall);
    } else {
      stopClip();
      speakCall();
    }
  }

  const announceCall = useEffectEvent((newReminderId: string) => {
    if (playedIds.includes(newReminderId)) return;
    setPlayedIds([...playedIds, newReminderId].slice(-MAX_STORED_REMINDER_COUNT));
    haptics.playFeedback('success');
    AccessibilityInfo.announceForAccessibility(callText);
    playReminder();
  });

  useEffect(() => {
    if (reminderId && isFocused) announceCall(reminderId);
  }, [reminderId, isFocused]);

  return { isPlaying, playReminder, stopReminder: stopClip };
}
