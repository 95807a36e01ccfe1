import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { QueueEntryResponse } from '../../api/generated';
import { useRemoveTicket } from '../../hooks/queue';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showSuccessToast } from '../../services/toasts';
import { shortTextSchema } from '../../utils/fieldSchemas';
import { ConfirmSheet } from '../forms/ConfirmSheet';
import { FormTextField } from '../forms/FormTextField';

const removalSchema = z.object({ reason: shortTextSchema });

export function RemoveTicketSheet({
  entry,
  onClose,
}: {
  entry: QueueEntryResponse;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const removeTicket = useRemoveTicket(entry.id);
  const { number } = entry;
  const form = useValidatedForm({
    schema: removalSchema,
    defaultValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      await removeTicket.mutateAsync(reason);
      onClose();
      showSuccessToast(t('queueConsole.remove.success', { number }));
    },
  });

  return (
    <ConfirmSheet
      title={t('queueConsole.remove.title', { number })}
      message={t('queueConsole.remove.message', { name: entry.displayName })}
      confirmLabel={t('queueConsole.remove.confirm')}
      isLoading={form.isSubmitting}
      errorMessage={form.errorMessage}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t('queueConsole.remove.reason')}
        hint={t('queueConsole.remove.reasonHint')}
        returnKeyType="done"
      />
    </ConfirmSheet>
  );
}
