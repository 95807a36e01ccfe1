import { type PropsWithChildren, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { QueueEntryResponse, QueueResponse } from '../../../api/generated';
import { MAX_SHORT_TEXT_LENGTH } from '../../../config/generatedLimits';
import { useValidatedForm } from '../../../hooks/common/useValidatedForm';
import { useClearQueue, useRemoveTicket, useUndoToast } from '../../../hooks/queries/queue';
import { i18n } from '../../../i18n';
import { showSuccessToast } from '../../../services/toasts';
import { createRequiredTextSchema } from '../../../utils/fieldSchemas';
import { type Confirmation, ConfirmSheet } from '../../forms/ConfirmSheet';
import { ReasonField } from '../../forms/ReasonField';
import { Banner, RowGroup, SwitchRow } from '../../ui';

const removalSchema = z.object({
  reason: createRequiredTextSchema(
    i18n.t('queueConsole.remove.reasonRequired'),
    MAX_SHORT_TEXT_LENGTH,
  ),
});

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
    onClose();
    showUndoToast(t('queueConsole.remove.success', { number }), ticket);
  }

  return (
    <ReasonSheet
      title={t('queueConsole.remove.title', { number })}
      message={t('queueConsole.remove.message', { name: entry.displayName })}
      confirmLabel={t('queueConsole.remove.confirm')}
      presets={t('queueConsole.remove.presets', { returnObjects: true })}
      onSubmit={submitRemoval}
      onClose={onClose}
    >
      {entry.isBilled && <Banner tone="warning" message={t('queueConsole.remove.billed')} />}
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
    </ReasonSheet>
  );
}

export function ClearQueueSheet({ queue, onClose }: { queue: QueueResponse; onClose: () => void }) {
  const { t } = useTranslation();
  const clearQueue = useClearQueue(queue.branchId);
  const count = queue.entries.filter(({ status }) => status !== 'serving').length;

  async function submitClearing(reason: string) {
    await clearQueue.mutateAsync(reason);
    onClose();
    showSuccessToast(t('queueConsole.clear.success'));
  }

  return (
    <ReasonSheet
      title={t('queueConsole.clear.title')}
      message={t('queueConsole.clear.message')}
      confirmLabel={t('queueConsole.clear.confirm', { count })}
      presets={t('queueConsole.clear.presets', { returnObjects: true })}
      onSubmit={submitClearing}
      onClose={onClose}
    />
  );
}

interface ReasonSheetProps extends Confirmation {
  presets: readonly string[];
  onSubmit: (reason: string) => Promise<void>;
  onClose: () => void;
}

function ReasonSheet({
  presets,
  onSubmit,
  children,
  ...props
}: PropsWithChildren<ReasonSheetProps>) {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: removalSchema,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => onSubmit(reason),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });

  return (
    <ConfirmSheet
      {...props}
      isLoading={form.isSubmitting}
      errorMessage={form.errorMessage}
      onConfirm={form.submitForm}
    >
      <ReasonField
        label={t('queueConsole.remove.reason')}
        presets={presets}
        value={field.value}
        errorMessage={fieldState.error?.message}
        onChange={field.onChange}
      />
      {children}
    </ConfirmSheet>
  );
}
