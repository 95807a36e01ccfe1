import { useTranslation } from 'react-i18next';

import type { SettlementLineResponse } from '../../../api/generated';
import { useReverseTransfer } from '../../../hooks/queries/settlement';
import { formatMoney } from '../../../utils/currency';
import { ConfirmWithReasonSheet } from '../../forms/ConfirmWithReasonSheet';

interface ReverseTransferSheetProps {
  transfer: SettlementLineResponse;
  onClose: () => void;
}

export function ReverseTransferSheet({ transfer, onClose }: ReverseTransferSheetProps) {
  const { t } = useTranslation();
  const reverseTransfer = useReverseTransfer(transfer.id);
  const amount = formatMoney(Math.abs(transfer.amountCents));
  return (
    <ConfirmWithReasonSheet
      title={t('operator.reversal.transfer.title')}
      message={t('operator.reversal.transfer.message', { reference: transfer.reference ?? '' })}
      presets={t('operator.reversal.transfer.reasons', { returnObjects: true })}
      confirmLabel={t('operator.reversal.action', { amount })}
      successMessage={t('operator.reversal.transfer.done')}
      onConfirm={reverseTransfer.mutateAsync}
      onClose={onClose}
    />
  );
}
