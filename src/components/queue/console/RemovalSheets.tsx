import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueueEntryResponse, QueueResponse } from '../../../api/generated';
import { useClearQueue, useRemoveTicket, useUndoToast } from '../../../hooks/queries/queue';
import { ConfirmWithReasonSheet } from '../../forms/ConfirmWithReasonSheet';
import { Banner, RowGroup, SwitchRow } from '../../ui';

export function RemoveTicketSheet({
  entry,
  onClose,
}: {
  entry: QueueEntryResponse;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const removeTicket = useRemoveTicket(entry.id);
  const showUndoToast = useUndoToast();
  const [isRejoinRefused, setIsRejoinRefused] = useState(false);
  const { number } = entry;

  async function submitRemoval(reason: string) {
    const ticket = await removeTicket.mutateAsync({ reason, isRejoinRefused });
    showUndoToast(t('queueConsole.remove.success', { number }), ticket);
  }

  return (
    <ConfirmWithReasonSheet
      title={t('queueConsole.remove.title', { number })}
      message={t('queueConsole.remove.message', { name: entry.displayName })}
      confirmLabel={t('queueConsole.remove.confirm')}
      reasonLabel={t('queueConsole.remove.reason')}
      presets={t('queueConsole.remove.presets', { returnObjects: true })}
      onConfirm={submitRemoval}
      onClose={onClose}
    >
      {entry.isBilled && <Banner tone="warning" message={t('queueConsole.remove.hasOrder')} />}
      {!entry.isGuest && (
        <RowGroup>
          <SwitchRow
            title={t('queueConsole.remove.refuse')}
            subtitle={t('queueConsole.remove.refuseHint')}
            value={isRejoinRefused}
            onChange={setIsRejoinRefused}
          />
        </RowGroup>
      )}
    </ConfirmWithReasonSheet>
  );
}

export function ClearQueueSheet({ queue, onClose }: { queue: QueueResponse; onClose: () => void }) {
  const { t } = useTranslation();
  const clearQueue = useClearQueue(queue.branchId);
  const count = queue.entries.filter(({ status }) => status !== 'serving').length;

  return (
    <ConfirmWithReasonSheet
      title={t('queueConsole.clear.title')}
      message={t('queueConsole.clear.message')}
      confirmLabel={t('queueConsole.clear.confirm', { count })}
      reasonLabel={t('queueConsole.remove.reason')}
      presets={t('queueConsole.clear.presets', { returnObjects: true })}
      successMessage={t('queueConsole.clear.success')}
      onConfirm={(reason) => clearQueue.mutateAsync(reason)}
      onClose={onClose}
    />
  );
}
