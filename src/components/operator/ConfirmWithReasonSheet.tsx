import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { i18n } from '../../i18n';
import { showSuccessToast } from '../../services/toasts';
import { createRequiredTextSchema } from '../../utils/fieldSchemas';
import { type Confirmation, ConfirmSheet } from '../forms/ConfirmSheet';
import { ReasonField } from '../forms/ReasonField';

const reasonSchema = createRequiredTextSchema(i18n.t('operator.reason.required'), 200);

interface ConfirmWithReasonSheetProps<Result> extends Confirmation {
  presets: readonly string[];
  defaultReason?: string;
  successMessage: string | ((result: Result) => string);
  onConfirm: (reason: string) => Promise<Result>;
  onClose: () => void;
}

/** A confirmation that requires a reason. It closes on success. */
export function ConfirmWithReasonSheet<Result>({
  presets,
  defaultReason = '',
  successMessage,
  onConfirm,
  onClose,
  ...confirmation
}: ConfirmWithReasonSheetProps<Result>) {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: z.object({ reason: reasonSchema }),
    defaultValues: { reason: defaultReason },
    onSubmit: async ({ reason }) => {
      const result = await onConfirm(reason);
      onClose();
      showSuccessToast(
        typeof successMessage === 'string' ? successMessage : successMessage(result),
      );
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });

  return (
    <ConfirmSheet
      {...confirmation}
      isLoading={form.isSubmitting}
      errorMessage={form.errorMessage}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <ReasonField
        label={t('operator.reason.label')}
        presets={presets}
        value={field.value}
        errorMessage={fieldState.error?.message}
        onChange={field.onChange}
      />
    </ConfirmSheet>
  );
}
