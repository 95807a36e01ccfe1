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
  const refundQuery = useWithdrawal(route.params.transactionId);
  const stage = refundQuery.data?.status === 'succeeded' ? 'paid' : 'requested';

  return (
    <Screen
      header={<StackHeader title={t('wallet.refund.statusTitle')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      onRefresh={refundQuery.refetch}
    >
      <QueryContent query={refundQuery} skeleton={<PaperSkeleton />}>
        {(refund) => (
          <TransactionReceipt
            status={refund.status}
            title={t(`wallet.refund.${stage}.title`)}
            amountCents={refund.amountCents}
            message={t(`wallet.refund.${stage}.message`, { email })}
            details={[
              { label: t('wallet.receipt.requested'), value: formatDateTime(refund.createdAt) },
            ]}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
