import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from './FormTextField';
import { appConfig } from '../../config/appConfig';
import { Text } from '../ui';

/** A decimal field followed by its `unit`, which defaults to the currency code. */
export function FormAmountField<Input extends FieldValues, Output>({
  unit = appConfig.currencyCode,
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
