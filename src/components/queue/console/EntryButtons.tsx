import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { QueueEntryResponse } from '../../../api/generated';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { useSecondsUntil } from '../../../hooks/common/useServerTime';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useCompleteTicket, useServeTicket } from '../../../hooks/queries/queue';
import { formatCountdown } from '../../../utils/dates';
import { Button, type ButtonProps } from '../../ui';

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
    navigation.navigate('NewOrder', {
      userId: entry.userId,
      ticketId: entry.id,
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

export function NoShowButton({ entry, onPress }: EntryButtonProps & { onPress: () => void }) {
  const { t } = useTranslation();
  const remainingSeconds = useSecondsUntil(entry.heldUntil);
  return (
    <EntryActionButton
      variant="dangerSecondary"
      label={
        remainingSeconds > 0
          ? t('queueConsole.noShow.countdown', { countdown: formatCountdown(remainingSeconds) })
          : t('queueConsole.noShow.action')
      }
      disabled={remainingSeconds > 0}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexBasis: '40%' },
});

/** A write on the console. It is disabled offline, and one notice gives the reason for all. */
export function ConsoleButton({ disabled, ...props }: ButtonProps) {
  const isOnline = useIsOnline();
  return <Button isCompact disabled={disabled || !isOnline} {...props} />;
}
