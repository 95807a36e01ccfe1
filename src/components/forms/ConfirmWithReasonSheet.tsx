import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type Confirmation, ConfirmSheet } from './ConfirmSheet';
import { FormReasonField } from './ReasonField';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { showSuccessToast } from '../../services/toasts';
import { reasonSchema } from '../../utils/fieldSchemas';

interface ConfirmWithReasonSheetProps<Result> extends Confirmation {
  presets: readonly string[];
  reasonLabel?: string;
  defaultReason?: string;
  /** Omit it when `onConfirm` shows its own toast. */
  successMessage?: string | ((result: Result) => string);
  onConfirm: (reason: string) => Promise<Result>;
  onClose: () => void;
}

/** A confirmation that requires a reason. It closes on success. */
export function ConfirmWithReasonSheet<Result>({
  presets,
  reasonLabel,
  defaultReason = '',
  successMessage,
  onConfirm,
  onClose,
  children,
  ...confirmation
}: PropsWithChildren<ConfirmWithReasonSheetProps<Result>>) {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: z.object({ reason: reasonSchema }),
    defaultValues: { reason: defaultReason },
    onSubmit: async ({ reason }) => {
      const result = await onConfirm(reason);
      onClose();
      const message =
        typeof successMessage === 'function' ? successMessage(result) : successMessage;
      if (message) showSuccessToast(message);
    },
  });

  return (
    <ConfirmSheet
      {...confirmation}
      isLoading={form.isSubmitting}
      errorMessage={form.errorMessage}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <FormReasonField
        control={form.control}
        name="reason"
        label={reasonLabel ?? t('common.why')}
        presets={presets}
      />
      {children}
    </ConfirmSheet>
  );
}
