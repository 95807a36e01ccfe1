import { useTranslation } from 'react-i18next';

import { REFERENCE_FIELD_PROPS, referenceSchema } from './referenceField';
import { filterItems, sumItemAmounts } from './runItems';
import type { RunItemResponse } from '../../../api/generated';
import { useMarkRunPaid } from '../../../hooks/queries/settlement';
import { formatMoney } from '../../../utils/currency';
import { ConfirmWithTextSheet } from '../../forms/ConfirmWithTextSheet';

interface MarkPaidSheetProps {
  runId: string;
  items: RunItemResponse[];
  onClose: () => void;
}

export function MarkPaidSheet({ runId, items, onClose }: MarkPaidSheetProps) {
  const { t } = useTranslation();
  const markPaid = useMarkRunPaid(runId);
  return (
    <ConfirmWithTextSheet
      variant="primary"
      title={t('operator.run.markPaid', { count: items.length })}
      message={t('operator.run.markPaidMessage', {
        outgoingAmount: formatMoney(sumItemAmounts(filterItems(items, 'outgoing'))),
        incomingAmount: formatMoney(sumItemAmounts(filterItems(items, 'incoming'))),
      })}
      field={{ ...REFERENCE_FIELD_PROPS, schema: referenceSchema }}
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
