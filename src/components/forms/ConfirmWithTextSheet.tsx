import { z, type ZodType } from 'zod';

import { type Confirmation, ConfirmSheet } from './ConfirmSheet';
import { FormTextField } from './FormTextField';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { showSuccessToast } from '../../services/toasts';
import type { TextFieldProps } from '../ui';

interface ConfirmWithTextSheetProps extends Confirmation {
  /** `name` is the request's field name, under which the server reports an invalid value. */
  field: TextFieldProps & { name: string; schema: ZodType<string, string> };
  successMessage: string;
  onConfirm: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** A confirmation that requires one line of text, such as a reason. It closes on success. */
export function ConfirmWithTextSheet({
  field: { name, schema, ...fieldProps },
  successMessage,
  onConfirm,
  onClose,
  ...confirmation
}: ConfirmWithTextSheetProps) {
  const form = useValidatedForm({
    schema: z.record(z.string(), schema),
    defaultValues: { [name]: '' },
    onSubmit: async ({ [name]: text = '' }) => {
      await onConfirm(text);
      onClose();
      showSuccessToast(successMessage);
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
      <FormTextField control={form.control} name={name} returnKeyType="done" {...fieldProps} />
    </ConfirmSheet>
  );
}
