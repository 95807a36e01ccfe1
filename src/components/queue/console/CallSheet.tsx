import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  describeEntryService,
  describeStylistActivity,
  ELAPSED_TIME_REFRESH_MS,
  formatEntryName,
} from './entryLabels';
import type {
  QueueEntryResponse,
  QueueResponse,
  QueueStylistResponse,
} from '../../../api/generated';
import { useServerTime } from '../../../hooks/common/useServerTime';
import { useCallTicket } from '../../../hooks/queries/queue';
import { showSuccessToast } from '../../../services/toasts';
import { joinDetails } from '../../../utils/text';
import { OptionGroup, PersonOption } from '../../domain/Options';
import { SubmitButton } from '../../forms/SubmitButton';
import { Banner, Column, GroupHeading, Sheet } from '../../ui';
import { RecorderCard } from '../voice/RecorderCard';
import { useVoiceRecording, type VoiceRecording } from '../voice/useVoiceRecording';

interface CallSheetProps {
  /** As it was when the sheet opened, so that a colleague's call meanwhile is not overridden. */
  entry: QueueEntryResponse;
  queue: QueueResponse;
  onClose: () => void;
}

export function CallSheet({ entry, queue, onClose }: CallSheetProps) {
  const { t } = useTranslation();
  const now = useServerTime(ELAPSED_TIME_REFRESH_MS);
  const recorder = useVoiceRecording();
  const callTicket = useCallTicket(entry);
  const [stylistId, setStylistId] = useState<string>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const stylist = queue.stylists.find(({ id }) => id === stylistId);
  const { number } = entry;

  function finishCall() {
    onClose();
    showSuccessToast(t('queueConsole.call.success', { number }));
  }

  function submitCall() {
    setIsSubmitted(true);
    if (!stylist) return;
    callTicket.mutate(
      { stylistId: stylist.id, file: recorder.recording?.file },
      { onSuccess: finishCall },
    );
  }

  return (
    <Sheet
      title={t(`queueConsole.call.${entry.status === 'called' ? 'againTitle' : 'title'}`, {
        number,
      })}
      subtitle={joinDetails(formatEntryName(entry), describeEntryService(entry))}
      onClose={onClose}
      footer={
        <SubmitButton
          icon="megaphone-outline"
          label={
            stylist
              ? t('queueConsole.call.submit', { name: stylist.displayName })
              : t('queueConsole.call.action')
          }
          disabled={recorder.status === 'recording'}
          isLoading={callTicket.isPending}
          errorMessage={
            isSubmitted && !stylist
              ? t('queueConsole.call.stylistRequired')
              : callTicket.error?.message
          }
          onPress={submitCall}
        />
      }
    >
      <OptionGroup title={t('queueConsole.call.stylistHeading')}>
        {queue.stylists.map((option) => (
          <PersonOption
            key={option.id}
            name={option.displayName}
            detail={describeStylistActivity(option, queue.entries, now)}
            isSelected={option === stylist}
            onPress={() => setStylistId(option.id)}
          />
        ))}
      </OptionGroup>
      {entry.isGuest ? (
        <Banner message={t('queueConsole.call.guestNote')} />
      ) : (
        <ReminderSection recorder={recorder} stylist={stylist} />
      )}
    </Sheet>
  );
}

function ReminderSection({
  recorder,
  stylist,
}: {
  recorder: VoiceRecording;
  stylist: QueueStylistResponse | undefined;
}) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <GroupHeading title={t('queueConsole.call.reminderHeading')} />
      <RecorderCard
        recorder={recorder}
        savedClip={
          stylist?.greeting && {
            title: t('queueConsole.call.greeting', { name: stylist.displayName }),
            clip: stylist.greeting,
          }
        }
        emptyState={{
          title: t('queueConsole.call.spokenTitle'),
          subtitle: t('queueConsole.call.spokenDetail'),
        }}
      />
    </Column>
  );
}
