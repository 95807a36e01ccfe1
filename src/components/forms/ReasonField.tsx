import { useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Column, ErrorText, GroupHeading, TextField } from '../ui';

interface ReasonFieldProps {
  label: string;
  presets: readonly string[];
  value: string;
  errorMessage?: string;
  onChange: (reason: string) => void;
}

/** A row of preset reasons. Its last chip, Other, opens a text field. */
export function ReasonField({ label, presets, value, errorMessage, onChange }: ReasonFieldProps) {
  const { t } = useTranslation();
  const [isOther, setIsOther] = useState(value !== '' && !presets.includes(value));

  return (
    <Column gap="sm">
      <GroupHeading title={label} />
      <ChipGroup
        wrap
        label={label}
        options={[
          ...presets.map((preset) => ({ value: preset, label: preset })),
          { value: null, label: t('common.otherReason') },
        ]}
        value={isOther ? null : value}
        onChange={(preset) => {
          setIsOther(preset === null);
          onChange(preset ?? '');
        }}
      />
      {isOther ? (
        <TextField
          label={t('common.reason')}
          value={value}
          error={errorMessage}
          returnKeyType="done"
          onChangeText={onChange}
        />
      ) : (
        errorMessage && <ErrorText message={errorMessage} />
      )}
    </Column>
  );
}

interface FormReasonFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  label: string;
  presets: readonly string[];
}

export function FormReasonField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormReasonFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ReasonField
      {...props}
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
