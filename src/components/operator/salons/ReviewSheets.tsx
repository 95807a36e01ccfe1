import { useTranslation } from 'react-i18next';

import { CreditLimitField, creditLimitSchema } from './CreditLimitSheet';
import type { ApplicationResponse, OperatorSalonResponse } from '../../../api/generated';
import { useValidatedForm } from '../../../hooks/common/useValidatedForm';
import { useApproveApplication, useDeclineApplication } from '../../../hooks/queries/operator';
import { showSuccessToast } from '../../../services/toasts';
import { formatAmountInput } from '../../../utils/currency';
import { ConfirmSheet } from '../../forms/ConfirmSheet';
import { ConfirmWithReasonSheet } from '../../forms/ConfirmWithReasonSheet';

interface ReviewSheetProps {
  salon: OperatorSalonResponse;
  application: ApplicationResponse;
  onClose: () => void;
}

export function ApproveSheet({ salon, application, onClose }: ReviewSheetProps) {
  const { t } = useTranslation();
  const approveApplication = useApproveApplication(application.id);
  const isNewSalon = salon.status === 'pending';
  const subject = isNewSalon ? 'salon' : 'change';
  // A new salon's limit is left empty, so that the operator chooses one.
  const hasLimit = !isNewSalon || salon.creditLimitCents > 0;
  const form = useValidatedForm({
    schema: creditLimitSchema,
    defaultValues: { creditLimitCents: hasLimit ? formatAmountInput(salon.creditLimitCents) : '' },
    onSubmit: async (_values, changes) => {
      await approveApplication.mutateAsync(changes);
      onClose();
      showSuccessToast(t(`operator.approve.${subject}.done`));
    },
  });

  return (
    <ConfirmSheet
      variant="primary"
      title={t(`operator.approve.${subject}.title`, { salonName: salon.name })}
      message={t(`operator.approve.${subject}.message`, {
        legalName: application.legalName,
        ibanSuffix: application.iban.slice(-4),
      })}
      confirmLabel={t(`operator.approve.${subject}.confirm`)}
      isLoading={form.isSubmitting}
      errorMessage={form.errorMessage}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      {isNewSalon && <CreditLimitField control={form.control} />}
    </ConfirmSheet>
  );
}

export function DeclineSheet({ salon, application, onClose }: ReviewSheetProps) {
  const { t } = useTranslation();
  const declineApplication = useDeclineApplication(application.id);
  return (
    <ConfirmWithReasonSheet
      title={t('operator.decline.title')}
      message={t('operator.decline.message', { salonName: salon.name })}
      presets={t('operator.decline.reasons', { returnObjects: true })}
      confirmLabel={t('operator.decline.action')}
      successMessage={t('operator.decline.done')}
      onConfirm={declineApplication.mutateAsync}
      onClose={onClose}
    />
  );
}
