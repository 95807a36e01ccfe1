import { useTranslation } from 'react-i18next';

import { ConfirmWithReferenceSheet } from './ConfirmWithReferenceSheet';
import { filterItems, sumItemAmounts } from './runItems';
import type { RunItemResponse } from '../../../api/generated';
import { useMarkRunPaid } from '../../../hooks/queries/settlement';
import { formatMoney } from '../../../utils/currency';

interface MarkPaidSheetProps {
  runId: string;
  items: RunItemResponse[];
  onClose: () => void;
}

export function MarkPaidSheet({ runId, items, onClose }: MarkPaidSheetProps) {
  const { t } = useTranslation();
  const markPaid = useMarkRunPaid(runId);
  return (
    <ConfirmWithReferenceSheet
      title={t('operator.run.markPaid', { count: items.length })}
      message={t('operator.run.markPaidMessage', {
        outgoingAmount: formatMoney(sumItemAmounts(filterItems(items, 'outgoing'))),
        incomingAmount: formatMoney(sumItemAmounts(filterItems(items, 'incoming'))),
      })}
      confirmLabel={t('operator.run.markPaidConfirm')}
      successMessage={t('operator.run.markedPaid')}
      onConfirm={(reference) =>
        markPaid.mutateAsync({
          reference,
          salonIds: items.map((item) => item.salonId),
          expectedAmountCents: sumItemAmounts(items),
        })
      }
      onClose={onClose}
    />
  );
}
