import type { FormSubmission } from '../../hooks/useValidatedForm';
import type { ButtonProps } from '../ui';
import { SubmitButton } from './SubmitButton';

export function FormSubmitButton({
  form,
  ...buttonProps
}: Omit<ButtonProps, 'onPress'> & { form: FormSubmission }) {
  return (
    <SubmitButton
      onPress={form.submitForm}
      isLoading={form.isSubmitting}
      errorMessage={form.errorMessage}
      {...buttonProps}
    />
  );
}
