import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useClipPlayer } from './useClipPlayer';
import type { TicketResponse } from '../../../api/generated';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { useStoredValue } from '../../../hooks/common/useStoredValue';
import { getCalledStylistName } from '../../../utils/tickets';

export function usePlayedReminderId() {
  return useStoredValue<string>('playedReminderId');
}

/** Plays each reminder of a called `ticket` once, across reconnects and restarts. */
export function useVoiceReminder(ticket: TicketResponse) {
  const { t } = useTranslation();
  const { haptics, speech } = useDependencies();
  const isFocused = useIsFocused();
  const { isPlaying, playClip, stopClip } = useClipPlayer();
  const [playedReminderId, setPlayedReminderId] = usePlayedReminderId();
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
    if (newReminderId === playedReminderId) return;
    setPlayedReminderId(newReminderId);
    haptics.playFeedback('success');
    AccessibilityInfo.announceForAccessibility(callText);
    playReminder();
  });

  useEffect(() => {
    if (reminderId && isFocused) announceCall(reminderId);
  }, [reminderId, isFocused]);

  return { isPlaying, playReminder, stopReminder: stopClip };
}
