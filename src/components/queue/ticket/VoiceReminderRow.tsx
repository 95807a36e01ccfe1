import { useTranslation } from 'react-i18next';

import type { TicketResponse } from '../../../api/generated';
import { joinDetails } from '../../../utils/text';
import { formatClipDuration, getCalledStylistName } from '../../../utils/tickets';
import { Button, ListRow } from '../../ui';
import { PlayButton } from '../voice/PlayButton';
import { useVoiceReminder } from '../voice/useVoiceReminder';

export function VoiceReminderRow({ ticket }: { ticket: TicketResponse }) {
  const { t } = useTranslation();
  const { isPlaying, playReminder, stopReminder } = useVoiceReminder(ticket);
  return (
    <ListRow
      leading={<PlayButton isPlaying={isPlaying} onPlay={playReminder} onStop={stopReminder} />}
      title={t('ticket.reminder.title')}
      subtitle={joinDetails(
        t('ticket.reminder.sender', { name: getCalledStylistName(ticket) }),
        ticket.audioDurationMs !== null && formatClipDuration(ticket.audioDurationMs),
      )}
      trailing={
        <Button variant="link" label={t('ticket.reminder.replay')} onPress={playReminder} />
      }
    />
  );
}
