import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  describeEntryServices,
  ELAPSED_TIME_REFRESH_MS,
  listColleagueOptions,
} from './entryLabels';
import type {
  QueueEntryResponse,
  QueueResponse,
  QueueStylistResponse,
  TicketResponse,
} from '../../../api/generated';
import { useServerTime } from '../../../hooks/common/useServerTime';
import { useCallTicket, useUndoToast } from '../../../hooks/queries/queue';
import { showSuccessToast } from '../../../services/toasts';
import { joinDetails } from '../../../utils/text';
import { getCalledStylistName } from '../../../utils/tickets';
import { OptionGroup } from '../../domain/Options';
import { StaffAvatar } from '../../domain/StaffAvatar';
import { SubmitButton } from '../../forms/SubmitButton';
import { Banner, Column, GroupHeading, OptionRow, Sheet } from '../../ui';
import { RecorderCard } from '../voice/RecorderCard';
import { useVoiceRecording, type VoiceRecording } from '../voice/useVoiceRecording';

interface CallSheetProps {
  /** As it was when the sheet opened, so that a colleague's call meanwhile is not overridden. */
  entry: QueueEntryResponse;
  queue: QueueResponse;
  initialStylistId?: string;
  onCalled: (ticketId: string) => void;
  onClose: () => void;
}

export function CallSheet({ entry, queue, initialStylistId, onCalled, onClose }: CallSheetProps) {
  const { t } = useTranslation();
  const now = useServerTime(ELAPSED_TIME_REFRESH_MS);
  const recorder = useVoiceRecording();
  const callTicket = useCallTicket(entry, finishCall);
  const showUndoToast = useUndoToast();
  const [stylistId, setStylistId] = useState(initialStylistId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const stylist = queue.stylists.find(({ id }) => id === stylistId);
  const { number } = entry;

  function finishCall(ticket: TicketResponse) {
    onClose();
    onCalled(ticket.id);
    const message = t('queueConsole.call.success', { number, name: getCalledStylistName(ticket) });
    if (entry.status === 'waiting') showUndoToast(message, ticket);
    else showSuccessToast(message);
  }

  function submitCall() {
    setIsSubmitted(true);
    if (stylist) callTicket.mutate({ stylistId: stylist.id, file: recorder.recording?.file });
  }

  return (
    <Sheet
      title={t(`queueConsole.call.${entry.status === 'called' ? 'againTitle' : 'title'}`, {
        number,
      })}
      subtitle={joinDetails(entry.displayName, describeEntryServices(entry))}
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
        {listColleagueOptions(entry, queue, now).map(({ stylist: option, detail }) => (
          <OptionRow
            key={option.id}
            leading={<StaffAvatar staff={option} />}
            title={option.displayName}
            subtitle={detail}
            isSelected={option === stylist}
            onPress={() => setStylistId(option.id)}
          />
        ))}
      </OptionGroup>
      {entry.isGuest && !entry.holderNumber ? (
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
