import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConsoleButton } from './ConsoleButton';
import type { QueueEntryResponse } from '../../api/generated';
import { useCompleteTicket, useMarkNoShow, useServeTicket } from '../../hooks/queue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSecondsUntil } from '../../hooks/useServerTime';
import { formatCountdown } from '../../utils/dates';
import { ConfirmedActionButton } from '../forms/ConfirmedActionButton';
import type { ButtonProps } from '../ui';

interface EntryButtonProps {
  entry: QueueEntryResponse;
}

/** In a wrapping `Row`, two of these share a line equally. */
export function EntryActionButton(props: ButtonProps) {
  return <ConsoleButton style={styles.action} {...props} />;
}

export function ServeButton({ entry }: EntryButtonProps) {
  const { t } = useTranslation();
  const { mutate, isPending } = useServeTicket(entry.id);
  return (
    <EntryActionButton label={t('queueConsole.serve')} isLoading={isPending} onPress={mutate} />
  );
}

export function CompleteButton({ entry }: EntryButtonProps) {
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
    <EntryActionButton
      variant="success"
      icon="checkmark"
      label={t('queueConsole.complete')}
      isLoading={isPending}
      onPress={mutate}
    />
  );
}

export function NoShowButton({ entry }: EntryButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const markNoShow = useMarkNoShow(entry.id);
  const seconds = useSecondsUntil(entry.heldUntil ?? entry.statusChangedAt);
  const countdown = formatCountdown(seconds);
  return (
    <ConfirmedActionButton
      isCompact
      variant="dangerSecondary"
      label={
        seconds > 0
          ? t('queueConsole.noShow.countdown', { countdown })
          : t('queueConsole.noShow.action')
      }
      disabled={seconds > 0 || !isOnline}
      mutation={markNoShow}
      confirmation={{
        title: t('queueConsole.noShow.title', { number: entry.number }),
        message: t('queueConsole.noShow.message', { name: entry.displayName }),
        confirmLabel: t('queueConsole.noShow.confirm'),
      }}
      style={styles.action}
    />
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexBasis: '40%' },
});
