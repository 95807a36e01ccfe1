import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '../../services/toasts';
import { FormTextField } from '../forms/FormTextField';
import { Button } from '../ui';

interface EmailCodeFieldProps {
  email: string;
  onResend: () => Promise<unknown>;
}

/** The field for a code that was sent to `email`, above a button that sends a new one. */
export function EmailCodeField<Input extends FieldValues, Output>({
  email,
  onResend,
  ...fieldProps
}: EmailCodeFieldProps & ComponentProps<typeof FormTextField<Input, Output>>) {
  const { t } = useTranslation();
  const resendCode = useMutation({
    mutationFn: () => onResend(),
    onSuccess: () => showSuccessToast(t('auth.codeResent')),
  });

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
        isLoading={resendCode.isPending}
        onPress={resendCode.mutate}
      />
    </>
  );
}
