import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CompletedWithdrawalList } from '../../components/operator/settlement/CompletedWithdrawalList';
import { PendingWithdrawalList } from '../../components/operator/settlement/PendingWithdrawalList';
import { ChipGroup, Screen, StackHeader } from '../../components/ui';

const STATUSES = ['pending', 'completed'] as const;

export function WithdrawalsScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('pending');
  const WithdrawalList = status === 'pending' ? PendingWithdrawalList : CompletedWithdrawalList;

  return (
    <Screen isScrollable={false} header={<StackHeader title={t('operator.withdrawals.title')} />}>
      <WithdrawalList
        header={
          <ChipGroup
            label={t('operator.withdrawals.title')}
            options={STATUSES.map((value) => ({
              value,
              label: t(`operator.withdrawals.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
      />
    </Screen>
  );
}
