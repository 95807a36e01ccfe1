import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { PendingPayoutResponse } from '../../api/generated';
import { useRecordPayout } from '../../hooks/operator';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showSuccessToast } from '../../services/toasts';
import { formatMoney } from '../../utils/currency';
import { nameSchema } from '../../utils/fieldSchemas';
import { ConfirmSheet } from '../forms/ConfirmSheet';
import { FormTextField } from '../forms/FormTextField';

const payoutSchema = z.object({ reference: nameSchema });

interface PayoutSheetProps {
  payout: PendingPayoutResponse;
  onClose: () => void;
}

export function PayoutSheet({ payout, onClose }: PayoutSheetProps) {
  const { t } = useTranslation();
  const recordPayout = useRecordPayout(payout.transactionId);
  const form = useValidatedForm({
    schema: payoutSchema,
    defaultValues: { reference: '' },
    onSubmit: async (request) => {
      await recordPayout.mutateAsync(request);
      onClose();
      showSuccessToast(t('operator.payouts.done'));
    },
  });

  return (
    <ConfirmSheet
      variant="primary"
      title={t('operator.payouts.confirmTitle', { amount: formatMoney(payout.amountCents) })}
      message={t('operator.payouts.confirmMessage', { email: payout.contactEmail })}
      confirmLabel={t('operator.payouts.action')}
      isLoading={form.isSubmitting}
      errorMessage={form.errorMessage}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="reference"
        label={t('operator.reference.label')}
        hint={t('operator.reference.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}
