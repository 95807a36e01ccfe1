import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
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
  /** An edit sends `changes` only, so that it keeps what another device has saved meanwhile. */
  onSubmit: (values: Output, changes: Partial<Output>) => Promise<unknown>;
}

/** The input of a mutation that creates a record from `values`, or updates one with `changes`. */
export interface SaveRequest<Values> {
  values: Values;
  changes: Partial<Values>;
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
  const [initialInput] = useState<FieldValues>(defaultValues);
  // A second tap can arrive before the render in which `isSubmitting` becomes true.
  const isPendingRef = useRef(false);

  async function submitForm() {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      isPendingRef.current = false;
    }
  }

  function submitValues(values: Output) {
    const changes = omitUnchangedFields(values, form.getValues(), initialInput);
    return onSubmit(values, changes).catch(showServerError);
  }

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
    submitForm: () => void submitForm(),
    isSubmitting,
    isSaved: isSubmitSuccessful,
    isDirty,
    errorMessage: errors.root?.message,
  };
}

/** Returns `values` without the fields whose `input` equals their `initialInput`. */
function omitUnchangedFields<Output>(
  values: Output,
  input: FieldValues,
  initialInput: FieldValues,
): Partial<Output> {
  const changes: Partial<Output> = { ...values };
  for (const name of Object.keys(input)) {
    const isUnchanged = JSON.stringify(input[name]) === JSON.stringify(initialInput[name]);
    if (isUnchanged) delete changes[name as keyof Output];
  }
  return changes;
}
