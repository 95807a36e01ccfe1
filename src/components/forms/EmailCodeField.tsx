import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from './FormTextField';
import { showErrorToast, showSuccessToast } from '../../services/toasts';
import { Button, type TextFieldProps } from '../ui';

interface EmailCodeFieldProps<Input extends FieldValues> extends Omit<TextFieldProps, 'label'> {
  control: Control<Input>;
  name: FieldPathByValue<Input, string>;
  email: string;
  isResending: boolean;
  onResend: () => Promise<unknown>;
}

/** The field for a code that was sent to `email`, above a button that sends a new one. */
export function EmailCodeField<Input extends FieldValues>({
  email,
  isResending,
  onResend,
  ...fieldProps
}: EmailCodeFieldProps<Input>) {
  const { t } = useTranslation();

  function resendCode() {
    onResend().then(() => showSuccessToast(t('auth.codeResent')), showErrorToast);
  }

  return (
    <>
      <FormTextField
        label={t('auth.code')}
        hint={t('auth.codeHint', { email })}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...fieldProps}
      />
      <Button
        variant="link"
        label={t('auth.resendCode')}
        isLoading={isResending}
        onPress={resendCode}
      />
    </>
  );
}
