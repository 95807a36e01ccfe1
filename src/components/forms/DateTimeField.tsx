import { useServices } from '../../contexts/ServicesContext';
import type { DateTimeInputProps } from '../../types/dateTimeInput';
import { Field } from '../ui';

interface DateTimeFieldProps extends Omit<DateTimeInputProps, 'accessibilityLabel'> {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
}

/** A labelled field that opens the platform's date or time picker. */
export function DateTimeField({ label, isLabelHidden, error, ...inputProps }: DateTimeFieldProps) {
  const { DateTimeInput } = useServices();
  return (
    <Field label={label} isLabelHidden={isLabelHidden} error={error}>
      <DateTimeInput accessibilityLabel={label} {...inputProps} />
    </Field>
  );
}
