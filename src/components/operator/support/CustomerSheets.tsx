import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useValidatedForm } from '../../../hooks/common/useValidatedForm';
import {
  useChangeCustomerEmail,
  useSetWalletFreeze,
  useSignOutCustomer,
} from '../../../hooks/queries/support';
import { showSuccessToast } from '../../../services/toasts';
import { emailSchema, reasonSchema } from '../../../utils/fieldSchemas';
import { ConfirmSheet } from '../../forms/ConfirmSheet';
import { ConfirmWithReasonSheet } from '../../forms/ConfirmWithReasonSheet';
import { FormTextField } from '../../forms/FormTextField';
import { FormReasonField } from '../../forms/ReasonField';

interface CustomerSheetProps {
  userId: string;
  onClose: () => void;
}

export function WalletFreezeSheet({
  userId,
  action,
  onClose,
}: CustomerSheetProps & { action: 'freeze' | 'release' }) {
  const { t } = useTranslation();
  const setFreeze = useSetWalletFreeze(userId);
  const isFrozen = action === 'freeze';
  return (
    <ConfirmWithReasonSheet
      variant={isFrozen ? 'danger' : 'primary'}
      title={t(`operatorSupport.${action}.title`)}
      message={t(`operatorSupport.${action}.message`)}
      presets={t(`operatorSupport.${action}.reasons`, { returnObjects: true })}
      confirmLabel={t(`operatorSupport.${action}.action`)}
      successMessage={t(`operatorSupport.${action}.done`)}
      onConfirm={(reason) => setFreeze.mutateAsync({ isFrozen, reason })}
      onClose={onClose}
    />
  );
}

export function SignOutSheet({ userId, onClose }: CustomerSheetProps) {
  const { t } = useTranslation();
  const signOutCustomer = useSignOutCustomer(userId);

  const onSuccess = () => {
    onClose();
    showSuccessToast(t('operatorSupport.signOut.done'));
  };

  return (
    <ConfirmSheet
      title={t('operatorSupport.signOut.title')}
      message={t('operatorSupport.signOut.message')}
      confirmLabel={t('operatorSupport.signOut.action')}
      isLoading={signOutCustomer.isPending}
      errorMessage={signOutCustomer.error?.message}
      onConfirm={() => signOutCustomer.mutate(undefined, { onSuccess })}
      onClose={onClose}
    />
  );
}

const emailChangeSchema = z.object({ email: emailSchema, reason: reasonSchema });

export function ChangeEmailSheet({ userId, onClose }: CustomerSheetProps) {
  const { t } = useTranslation();
  const changeEmail = useChangeCustomerEmail(userId);
  const form = useValidatedForm({
    schema: emailChangeSchema,
    defaultValues: { email: '', reason: '' },
    onSubmit: async (request) => {
      const { email } = await changeEmail.mutateAsync(request);
      onClose();
      showSuccessToast(t('operatorSupport.email.done', { email }));
    },
  });

  return (
    <ConfirmSheet
      title={t('operatorSupport.email.action')}
      message={t('operatorSupport.email.message')}
      confirmLabel={t('operatorSupport.email.confirm')}
      isLoading={form.isSubmitting}
      errorMessage={form.errorMessage}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('operatorSupport.email.newEmail')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormReasonField
        control={form.control}
        name="reason"
        label={t('operatorSupport.email.reason')}
        presets={t('operatorSupport.email.reasons', { returnObjects: true })}
      />
    </ConfirmSheet>
  );
}
