import { useTranslation } from 'react-i18next';

import type { QueueEntryResponse } from '../../../api/generated';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { useSecondsUntil } from '../../../hooks/common/useServerTime';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import {
  useCompleteTicket,
  useMarkNoShow,
  useRequeueTicket,
  useServeTicket,
  useUndoToast,
} from '../../../hooks/queries/queue';
import { formatCountdown } from '../../../utils/dates';
import { Button, type ButtonProps } from '../../ui';

interface EntryButtonProps extends Pick<ButtonProps, 'style'> {
  entry: QueueEntryResponse;
}

/** A write on the console. It is disabled offline, and one notice gives the reason for all. */
export function ConsoleButton({ disabled, ...props }: ButtonProps) {
  const isOnline = useIsOnline();
  return <Button isCompact disabled={disabled || !isOnline} {...props} />;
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

export function CompleteButton({ entry, style }: EntryButtonProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { mutate, isPending } = useCompleteTicket(entry.id, () =>
    navigation.navigate('NewOrder', { userId: entry.holderUserId, ticketId: entry.id }),
  );
  return (
    <ConsoleButton
      variant="success"
      icon="checkmark"
      label={t('queueConsole.complete')}
      isLoading={isPending}
      onPress={mutate}
      style={style}
    />
  );
}

export function NoShowButton({ entry, style }: EntryButtonProps) {
  const { t } = useTranslation();
  const remainingSeconds = useSecondsUntil(entry.heldUntil);
  const showUndoToast = useUndoToast();
  const { mutate, isPending } = useMarkNoShow(entry.id, (ticket) =>
    showUndoToast(t('queueConsole.noShow.success', { number: ticket.number }), ticket),
  );
  return (
    <ConsoleButton
      variant="dangerSecondary"
      label={
        remainingSeconds > 0
          ? t('queueConsole.noShow.countdown', { countdown: formatCountdown(remainingSeconds) })
          : t('queueConsole.noShow.action')
      }
      disabled={remainingSeconds > 0}
      isLoading={isPending}
      onPress={mutate}
      style={style}
    />
  );
}

interface RequeueButtonProps extends Pick<ButtonProps, 'style' | 'variant'> {
  ticket: Pick<QueueEntryResponse, 'id' | 'number' | 'status'>;
  onRequeued?: () => void;
}

export function RequeueButton({ ticket, onRequeued, ...props }: RequeueButtonProps) {
  const { t } = useTranslation();
  const { mutate, isPending } = useRequeueTicket();
  return (
    <ConsoleButton
      variant="secondary"
      label={t('queueConsole.requeue.action')}
      aria-label={t('queueConsole.requeue.label', { number: ticket.number })}
      isLoading={isPending}
      onPress={() => mutate(ticket, { onSuccess: onRequeued })}
      {...props}
    />
  );
}
