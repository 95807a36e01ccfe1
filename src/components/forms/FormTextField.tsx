import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { getCurrencyCode } from '../../utils/currency';
import { Text, TextField, type TextFieldProps } from '../ui';

export interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Input, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

/** A decimal field followed by its `unit`, which defaults to the currency code. */
export function FormAmountField<Input extends FieldValues, Output>({
  unit = getCurrencyCode(),
  ...fieldProps
}: FormTextFieldProps<Input, Output> & { unit?: string }) {
  return (
    <FormTextField
      keyboardType="decimal-pad"
      trailing={<Text variant="secondary">{unit}</Text>}
      {...fieldProps}
    />
  );
}
