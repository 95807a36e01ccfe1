import { useTranslation } from 'react-i18next';

import type { QueueEntryResponse } from '../../../api/generated';
import { useRemoveTicket } from '../../../hooks/queries/queue';
import { shortTextSchema } from '../../../utils/fieldSchemas';
import { ConfirmWithTextSheet } from '../../forms/ConfirmWithTextSheet';

interface RemoveTicketSheetProps {
  entry: QueueEntryResponse;
  onClose: () => void;
}

export function RemoveTicketSheet({ entry, onClose }: RemoveTicketSheetProps) {
  const { t } = useTranslation();
  const removeTicket = useRemoveTicket(entry.id);
  const { number } = entry;
  return (
    <ConfirmWithTextSheet
      title={t('queueConsole.remove.title', { number })}
      message={t('queueConsole.remove.message', { name: entry.displayName })}
      field={{
        name: 'reason',
        schema: shortTextSchema,
        label: t('queueConsole.remove.reason'),
        hint: t('queueConsole.remove.reasonHint'),
      }}
      confirmLabel={t('queueConsole.remove.confirm')}
      successMessage={t('queueConsole.remove.success', { number })}
      onConfirm={removeTicket.mutateAsync}
      onClose={onClose}
    />
  );
}
