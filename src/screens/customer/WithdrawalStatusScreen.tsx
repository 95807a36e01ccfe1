import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/states/QueryContent';
import { Button, PaperSkeleton, Screen, StackHeader } from '../../components/ui';
import { TransactionReceipt } from '../../components/wallet/TransactionReceipt';
import { useProfile } from '../../hooks/queries/profile';
import { useWithdrawal } from '../../hooks/queries/wallet';
import type { RootScreenProps } from '../../types/navigation';
import { formatDateTime } from '../../utils/dates';

export function WithdrawalStatusScreen({ navigation, route }: RootScreenProps<'WithdrawalStatus'>) {
  const { t } = useTranslation();
  const email = useProfile().data?.email ?? '';
  const withdrawalQuery = useWithdrawal(route.params.transactionId);
  const stage = withdrawalQuery.data?.status === 'succeeded' ? 'paid' : 'requested';

  return (
    <Screen
      header={<StackHeader title={t('wallet.withdrawal.statusTitle')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      onRefresh={withdrawalQuery.refetch}
    >
      <QueryContent query={withdrawalQuery} skeleton={<PaperSkeleton />}>
        {(withdrawal) => (
          <TransactionReceipt
            status={withdrawal.status}
            title={t(`wallet.withdrawal.${stage}.title`)}
            amountCents={withdrawal.amountCents}
            message={t(`wallet.withdrawal.${stage}.message`, { email })}
            details={[
              { label: t('wallet.receipt.requested'), value: formatDateTime(withdrawal.createdAt) },
            ]}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
