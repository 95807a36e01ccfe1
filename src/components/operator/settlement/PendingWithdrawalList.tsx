import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REFERENCE_FIELD_PROPS, referenceSchema } from './referenceField';
import type { PendingWithdrawalResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useCompleteWithdrawal, usePendingWithdrawals } from '../../../hooks/queries/settlement';
import { formatMoney } from '../../../utils/currency';
import { formatDateTime } from '../../../utils/dates';
import { ConfirmWithTextSheet } from '../../forms/ConfirmWithTextSheet';
import { PagedList } from '../../states/PagedList';
import { Badge, ListRow, StatusMessage } from '../../ui';

export function PendingWithdrawalList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const withdrawalsQuery = usePendingWithdrawals();
  const [selection, setSelection] = useState<PendingWithdrawalResponse | null>(null);

  return (
    <>
      <PagedList
        isGrouped
        query={withdrawalsQuery}
        header={header}
        getKey={(withdrawal) => withdrawal.transactionId}
        renderItem={(withdrawal) => (
          <ListRow
            icon="wallet-outline"
            iconTone="warning"
            title={formatMoney(withdrawal.amountCents)}
            subtitle={`${withdrawal.contactEmail}\n${formatDateTime(withdrawal.createdAt)}`}
            badge={
              withdrawal.isWalletFrozen && (
                <Badge tone="danger" label={t('operator.withdrawals.frozen')} />
              )
            }
            onPress={() =>
              withdrawal.isWalletFrozen
                ? navigation.navigate('OperatorCustomer', { userId: withdrawal.userId })
                : setSelection(withdrawal)
            }
          />
        )}
        emptyState={
          <StatusMessage
            icon="checkmark-done-outline"
            title={t('operator.withdrawals.emptyTitle')}
            message={t('operator.withdrawals.emptyMessage')}
          />
        }
      />
      {selection && <CompletionSheet withdrawal={selection} onClose={() => setSelection(null)} />}
    </>
  );
}

interface CompletionSheetProps {
  withdrawal: PendingWithdrawalResponse;
  onClose: () => void;
}

function CompletionSheet({ withdrawal, onClose }: CompletionSheetProps) {
  const { t } = useTranslation();
  const { transactionId, amountCents, contactEmail } = withdrawal;
  const completeWithdrawal = useCompleteWithdrawal(transactionId);
  return (
    <ConfirmWithTextSheet
      variant="primary"
      title={t('operator.withdrawals.confirmTitle', { amount: formatMoney(amountCents) })}
      message={t('operator.withdrawals.confirmMessage', { email: contactEmail })}
      field={{ ...REFERENCE_FIELD_PROPS, schema: referenceSchema }}
      confirmLabel={t('operator.withdrawals.action')}
      successMessage={t('operator.withdrawals.done')}
      onConfirm={(reference) =>
        completeWithdrawal.mutateAsync({ reference, expectedAmountCents: amountCents })
      }
      onClose={onClose}
    />
  );
}
