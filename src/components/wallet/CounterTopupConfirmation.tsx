import { useTranslation } from 'react-i18next';

import { TransactionReceipt } from './TransactionReceipt';
import type { CounterTopupResponse } from '../../api/generated';
import { useSuccessFeedback } from '../../hooks/device/useSuccessFeedback';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useConfirmCounterTopup } from '../../hooks/queries/topups';
import { formatMoney } from '../../utils/currency';
import { SubmitButton } from '../forms/SubmitButton';
import { Button, Screen, StackHeader } from '../ui';

export interface ScannedTopup extends CounterTopupResponse {
  code: string;
  branch: { id: string; name: string };
}

interface CounterTopupConfirmationProps {
  topup: ScannedTopup;
  onScanAgain: () => void;
}

/** Shows the cashier whose money to take, then the receipt. */
export function CounterTopupConfirmation({ topup, onScanAgain }: CounterTopupConfirmationProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const confirmTopup = useConfirmCounterTopup(topup.branch.id);
  const status = confirmTopup.isSuccess ? 'succeeded' : 'pending';
  useSuccessFeedback(confirmTopup.isSuccess, t('topups.counter.succeeded.title'));

  const mainAction = confirmTopup.isSuccess ? (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  ) : (
    <SubmitButton
      label={t('topups.counter.confirm', { amount: formatMoney(topup.amountCents) })}
      isLoading={confirmTopup.isPending}
      errorMessage={confirmTopup.error?.message}
      onPress={() => confirmTopup.mutate(topup.code)}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('topups.counter.title')} />}
      footer={
        <>
          {mainAction}
          <Button
            variant="link"
            label={t('topups.counter.scanAgain')}
            disabled={confirmTopup.isPending}
            onPress={onScanAgain}
          />
        </>
      }
    >
      <TransactionReceipt
        status={status}
        icon={confirmTopup.isSuccess ? undefined : 'cash-outline'}
        title={t(`topups.counter.${status}.title`)}
        amountCents={topup.amountCents}
        message={t(`topups.counter.${status}.message`, { name: topup.customerName })}
        details={[
          { label: t('topups.counter.customer'), value: topup.customerName },
          { label: t('topups.counter.branch'), value: topup.branch.name },
        ]}
      />
    </Screen>
  );
}
