import { useTranslation } from 'react-i18next';

import { TransactionReceipt } from './TransactionReceipt';
import type { CounterMethod, CounterTopupResponse } from '../../api/generated';
import { useIsOnline } from '../../hooks/common/useIsOnline';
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
  const isOnline = useIsOnline();
  const confirmTopup = useConfirmCounterTopup(topup.branch.id);
  const status = confirmTopup.isSuccess ? 'succeeded' : 'pending';
  useSuccessFeedback(confirmTopup.isSuccess, t('topups.counter.succeeded.title'));

  const sentMethod = confirmTopup.variables?.method;
  const getButtonProps = (method: CounterMethod) => ({
    label: t(`topups.counter.confirm.${method}`, { amount: formatMoney(topup.amountCents) }),
    isLoading: confirmTopup.isPending && method === sentMethod,
    disabled: !isOnline || (confirmTopup.isPending && method !== sentMethod),
    onPress: () =>
      confirmTopup.mutate({ code: topup.code, method, expectedAmountCents: topup.amountCents }),
  });
  const mainAction = confirmTopup.isSuccess ? (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  ) : (
    <>
      <SubmitButton
        icon="cash-outline"
        errorMessage={confirmTopup.error?.message}
        {...getButtonProps('cash')}
      />
      <Button icon="card-outline" {...getButtonProps('bank_card')} />
    </>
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
        amountCents={(confirmTopup.data ?? topup).amountCents}
        message={t(`topups.counter.${status}.message`, { name: topup.customerName })}
        details={[
          { label: t('topups.counter.customer'), value: topup.customerName },
          { label: t('topups.counter.branch'), value: topup.branch.name },
          {
            label: t('topups.counter.paidBy'),
            value:
              confirmTopup.isSuccess && sentMethod ? t(`common.counterMethod.${sentMethod}`) : null,
          },
        ]}
      />
    </Screen>
  );
}
