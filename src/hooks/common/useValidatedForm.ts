import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';

import { convertToApiError } from '../../api/ApiError';

interface ValidatedFormOptions<Input extends FieldValues, Output> {
  schema: ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  /** Usually a mutation's `mutateAsync`. */
  onSubmit: (values: Output) => Promise<unknown>;
}

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  isSaved: boolean;
  isDirty: boolean;
  /** The message of a failed submission that belongs to no field. */
  errorMessage: string | undefined;
}

/** A form that shows the errors of both `schema` and the server beside their fields. */
export function useValidatedForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: ValidatedFormOptions<Input, Output>): UseFormReturn<Input, unknown, Output> & FormSubmission {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting, isSubmitSuccessful, isDirty, errors } = form.formState;

  function showServerError(error: unknown) {
    const { fieldErrors, message } = convertToApiError(error);
    const matchedErrors = Object.entries(fieldErrors).filter(([name]) => name in form.getValues());
    for (const [name, fieldMessage] of matchedErrors) {
      form.setError(name as FieldPath<Input>, { message: fieldMessage }, { shouldFocus: true });
    }
    if (matchedErrors.length === 0) form.setError('root', { message });
  }

  return {
    ...form,
    submitForm: () => {
      if (!isSubmitting)
        void form.handleSubmit((values) => onSubmit(values).catch(showServerError))();
    },
    isSubmitting,
    isSaved: isSubmitSuccessful,
    isDirty,
    errorMessage: errors.root?.message,
  };
}
