import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/common/useIsOnline';
import type { FormSubmission } from '../../hooks/common/useValidatedForm';
import { Banner, Button, type ButtonProps, Column } from '../ui';

/** The button of a write. It shows why the write failed, or why it is disabled while offline. */
export function SubmitButton({
  errorMessage,
  disabled,
  ...buttonProps
}: ButtonProps & { errorMessage?: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Column gap="sm">
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('common.errors.offline')} />
      )}
      {isOnline && errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Button disabled={disabled || !isOnline} {...buttonProps} />
    </Column>
  );
}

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
