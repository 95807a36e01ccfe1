import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ApplicationRequest } from '../../../api/generated';
import { useValidatedForm } from '../../../hooks/common/useValidatedForm';
import { useProfile } from '../../../hooks/queries/profile';
import { useSendBankAccountCode, useSubmitApplication } from '../../../hooks/queries/salons';
import { emailCodeSchema } from '../../../utils/fieldSchemas';
import { ConfirmSheet } from '../../forms/ConfirmSheet';
import { EmailCodeField } from '../../forms/EmailCodeField';

const codeSchema = z.object({ code: emailCodeSchema });

interface BankAccountCodeSheetProps {
  request: ApplicationRequest;
  onSuccess: () => void;
  onClose: () => void;
}

/** Submits `request` with the code that has just been emailed. */
export function BankAccountCodeSheet({ request, onSuccess, onClose }: BankAccountCodeSheetProps) {
  const { t } = useTranslation();
  const email = useProfile().data?.email ?? '';
  const sendCode = useSendBankAccountCode();
  const submitApplication = useSubmitApplication();
  const form = useValidatedForm({
    schema: codeSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => submitApplication.mutateAsync({ ...request, code }).then(onSuccess),
  });

  return (
    <ConfirmSheet
      variant="primary"
      title={t('approval.details.codeTitle')}
      message={t('approval.details.codeMessage', { iban: request.iban ?? '' })}
      confirmLabel={t('approval.details.codeConfirm')}
      isLoading={form.isSubmitting}
      errorMessage={form.errorMessage}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <EmailCodeField
        control={form.control}
        name="code"
        email={email}
        isResending={sendCode.isPending}
        onResend={sendCode.mutateAsync}
      />
    </ConfirmSheet>
  );
}
