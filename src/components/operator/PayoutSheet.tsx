import { useTranslation } from 'react-i18next';

import type { PendingPayoutResponse } from '../../api/generated';
import { useRecordPayout } from '../../hooks/operator';
import { formatMoney } from '../../utils/currency';
import { nameSchema } from '../../utils/fieldSchemas';
import { ConfirmWithTextSheet } from '../forms/ConfirmWithTextSheet';

interface PayoutSheetProps {
  payout: PendingPayoutResponse;
  onClose: () => void;
}

export function PayoutSheet({ payout, onClose }: PayoutSheetProps) {
  const { t } = useTranslation();
  const recordPayout = useRecordPayout(payout.transactionId);
  return (
    <ConfirmWithTextSheet
      variant="primary"
      title={t('operator.payouts.confirmTitle', { amount: formatMoney(payout.amountCents) })}
      message={t('operator.payouts.confirmMessage', { email: payout.contactEmail })}
      field={{
        name: 'reference',
        schema: nameSchema,
        label: t('operator.reference.label'),
        hint: t('operator.reference.hint'),
        autoCapitalize: 'characters',
        autoCorrect: false,
      }}
      confirmLabel={t('operator.payouts.action')}
      successMessage={t('operator.payouts.done')}
      onConfirm={(reference) => recordPayout.mutateAsync({ reference })}
      onClose={onClose}
    />
  );
}
