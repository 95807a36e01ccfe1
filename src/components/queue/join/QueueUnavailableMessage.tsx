import { useTranslation } from 'react-i18next';

import type { JoinPreviewResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { i18n } from '../../../i18n';
import { formatBranchTime } from '../../../utils/dates';
import { StatusMessage, type StatusMessageProps } from '../../ui';

export function QueueUnavailableMessage({ preview }: { preview: JoinPreviewResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <StatusMessage
      {...describeCause(preview)}
      tone="warning"
      action={{
        label: t('ticket.join.findAnother'),
        onPress: () => navigation.popTo('CustomerTabs', { screen: 'Nearby' }),
      }}
    />
  );
}

function describeCause({
  isOpen,
  paused,
  isFull,
  openingChangesAt,
}: JoinPreviewResponse): StatusMessageProps {
  if (!isOpen) {
    const time = openingChangesAt && formatBranchTime(openingChangesAt, 'EEEE, HH:mm');
    return {
      icon: 'moon-outline',
      title: i18n.t('ticket.join.closed'),
      message: time ? i18n.t('ticket.join.opensAt', { time }) : undefined,
    };
  }
  const message = i18n.t('ticket.join.askAtDesk');
  if (isFull) return { icon: 'people-outline', title: i18n.t('ticket.join.full'), message };
  return paused
    ? { icon: 'pause-outline', title: i18n.t('ticket.join.paused'), message }
    : { icon: 'cut-outline', title: i18n.t('ticket.join.noServices'), message };
}
