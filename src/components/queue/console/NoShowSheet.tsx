import { useTranslation } from 'react-i18next';

import type { QueueEntryResponse } from '../../../api/generated';
import { useMarkNoShow } from '../../../hooks/queries/queue';
import { ConfirmSheet } from '../../forms/ConfirmSheet';

interface NoShowSheetProps {
  entry: QueueEntryResponse;
  onClose: () => void;
}

export function NoShowSheet({ entry, onClose }: NoShowSheetProps) {
  const { t } = useTranslation();
  const markNoShow = useMarkNoShow(entry.id);
  return (
    <ConfirmSheet
      title={t('queueConsole.noShow.title', { number: entry.number })}
      message={t('queueConsole.noShow.message', { name: entry.displayName })}
      confirmLabel={t('queueConsole.noShow.confirm')}
      isLoading={markNoShow.isPending}
      errorMessage={markNoShow.error?.message}
      onConfirm={() => markNoShow.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
