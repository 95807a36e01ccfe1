import { useTranslation } from 'react-i18next';

import { MetricCard } from '../../components/domain/MetricCard';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Banner, GroupHeading, ListRow, RowGroup, Screen, StackHeader } from '../../components/ui';
import { PinGuard } from '../../components/wallet/pin/PinGuard';
import { PinSheet } from '../../components/wallet/pin/PinSheet';
import { useAmountConfirmation } from '../../components/wallet/useAmountConfirmation';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useProfile } from '../../hooks/queries/profile';
import { useRequestWithdrawal, useWalletOverview } from '../../hooks/queries/wallet';
import { formatMoney } from '../../utils/currency';
import { formatDateTime } from '../../utils/dates';

export function RequestWithdrawalScreen() {
  const { t } = useTranslation();
  return (
    <PinGuard title={t('wallet.withdrawal.title')}>
      {({ balanceCents }) => <WithdrawalForm balanceCents={balanceCents} />}
    </PinGuard>
  );
}

function WithdrawalForm({ balanceCents }: { balanceCents: number }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const limitedUntil = useWalletOverview().data?.limitedUntil;
  const requestWithdrawal = useRequestWithdrawal();
  const { expectedAmountCents, errorMessage, openSheet, closeSheet, showError } =
    useAmountConfirmation(balanceCents);

  function submitRequest(pin: string) {
    return requestWithdrawal.mutateAsync(
      { pin, expectedAmountCents },
      {
        onSuccess: ({ id }) => {
          closeSheet();
          navigation.replace('WithdrawalStatus', { transactionId: id });
        },
      },
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('wallet.withdrawal.title')} />}
      footer={
        <SubmitButton
          icon="lock-closed"
          label={t('wallet.withdrawal.submit', { amount: formatMoney(balanceCents) })}
          disabled={Boolean(limitedUntil) || balanceCents === 0}
          errorMessage={errorMessage}
          onPress={openSheet}
        />
      }
    >
      {limitedUntil && (
        <Banner
          tone="warning"
          message={t('wallet.withdrawal.blocked', { time: formatDateTime(limitedUntil) })}
        />
      )}
      <MetricCard
        label={t('wallet.balance')}
        value={formatMoney(balanceCents)}
        caption={t('wallet.withdrawal.wholeBalance')}
      />
      <WithdrawalConsequences />
      {expectedAmountCents !== null && (
        <PinSheet
          subtitle={t('wallet.withdrawal.pinSubtitle', {
            amount: formatMoney(expectedAmountCents),
          })}
          onSubmit={submitRequest}
          onError={showError}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

function WithdrawalConsequences() {
  const { t } = useTranslation();
  const email = useProfile().data?.email ?? '';
  return (
    <>
      <GroupHeading title={t('wallet.withdrawal.consequences')} />
      <RowGroup>
        <ListRow
          icon="wallet-outline"
          title={t('wallet.withdrawal.emptiedTitle')}
          subtitle={t('wallet.withdrawal.emptiedDetail')}
        />
        <ListRow
          icon="mail-outline"
          title={t('wallet.withdrawal.contactTitle')}
          subtitle={t('wallet.withdrawal.contactDetail', { email })}
        />
        <ListRow
          icon="albums-outline"
          title={t('wallet.withdrawal.keptTitle')}
          subtitle={t('wallet.withdrawal.keptDetail')}
        />
      </RowGroup>
    </>
  );
}
