import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsoleButton } from './ConsoleButton';
import type { QueueEntryResponse } from '../../api/generated';
import { useCompleteTicket, useMarkNoShow, useServeTicket } from '../../hooks/queue';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSecondsUntil } from '../../hooks/useServerTime';
import { formatCountdown } from '../../utils/dates';
import { ConfirmSheet } from '../forms/ConfirmSheet';
import type { ButtonProps } from '../ui';

interface EntryButtonProps extends Pick<ButtonProps, 'style'> {
  entry: QueueEntryResponse;
}

export function ServeButton({ entry, style }: EntryButtonProps) {
  const { t } = useTranslation();
  const { mutate, isPending } = useServeTicket(entry.id);
  return (
    <ConsoleButton
      label={t('queueConsole.serve')}
      isLoading={isPending}
      onPress={mutate}
      style={style}
    />
  );
}

export function CompleteButton({ entry }: { entry: QueueEntryResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { mutate, isPending } = useCompleteTicket(entry.id, () =>
    navigation.navigate('NewBill', {
      userId: entry.userId,
      ticketId: entry.id,
      serviceId: entry.serviceId,
      staffId: entry.calledStaffId ?? undefined,
    }),
  );
  return (
    <ConsoleButton
      variant="success"
      icon="checkmark"
      label={t('queueConsole.complete')}
      isLoading={isPending}
      onPress={mutate}
    />
  );
}

export function NoShowButton({ entry, style }: EntryButtonProps) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMarkNoShow(entry.id);
  const seconds = useSecondsUntil(entry.heldUntil ?? entry.statusChangedAt);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ConsoleButton
        variant="dangerSecondary"
        label={
          seconds > 0
            ? t('queueConsole.noShow.countdown', { countdown: formatCountdown(seconds) })
            : t('queueConsole.noShow.action')
        }
        disabled={seconds > 0}
        onPress={() => setIsConfirming(true)}
        style={style}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('queueConsole.noShow.title', { number: entry.number })}
          message={t('queueConsole.noShow.message', { name: entry.displayName })}
          confirmLabel={t('queueConsole.noShow.confirm')}
          isLoading={isPending}
          errorMessage={error?.message}
          onConfirm={mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
