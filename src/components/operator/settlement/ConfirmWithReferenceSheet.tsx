import { z } from 'zod';

import { REFERENCE_FIELD_PROPS, referenceSchema } from './referenceField';
import { useValidatedForm } from '../../../hooks/common/useValidatedForm';
import { showSuccessToast } from '../../../services/toasts';
import { type Confirmation, ConfirmSheet } from '../../forms/ConfirmSheet';
import { FormTextField } from '../../forms/FormTextField';

const referenceFormSchema = z.object({ reference: referenceSchema });

interface ConfirmWithReferenceSheetProps extends Omit<Confirmation, 'variant'> {
  successMessage: string;
  onConfirm: (reference: string) => Promise<unknown>;
  onClose: () => void;
}

/** A confirmation that requires the reference of a bank transfer. It closes on success. */
export function ConfirmWithReferenceSheet({
  successMessage,
  onConfirm,
  onClose,
  ...confirmation
}: ConfirmWithReferenceSheetProps) {
  const form = useValidatedForm({
    schema: referenceFormSchema,
    defaultValues: { reference: '' },
    onSubmit: async ({ reference }) => {
      await onConfirm(reference);
      onClose();
      showSuccessToast(successMessage);
    },
  });

  return (
    <ConfirmSheet
      {...confirmation}
      variant="primary"
      isLoading={form.isSubmitting}
      errorMessage={form.errorMessage}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <FormTextField control={form.control} returnKeyType="done" {...REFERENCE_FIELD_PROPS} />
    </ConfirmSheet>
  );
}
