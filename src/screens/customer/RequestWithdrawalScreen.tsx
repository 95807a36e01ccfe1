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
    <PinGuard title={t('wallet.refund.title')}>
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
      header={<StackHeader title={t('wallet.refund.title')} />}
      footer={
        <SubmitButton
          icon="lock-closed"
          label={t('wallet.refund.submit', { amount: formatMoney(balanceCents) })}
          disabled={Boolean(limitedUntil) || balanceCents === 0}
          errorMessage={errorMessage}
          onPress={openSheet}
        />
      }
    >
      {limitedUntil && (
        <Banner
          tone="warning"
          message={t('wallet.refund.blocked', { time: formatDateTime(limitedUntil) })}
        />
      )}
      <MetricCard
        label={t('wallet.balance')}
        value={formatMoney(balanceCents)}
        caption={t('wallet.refund.wholeBalance')}
      />
      <RefundConsequences />
      {expectedAmountCents !== null && (
        <PinSheet
          subtitle={t('wallet.refund.pinSubtitle', { amount: formatMoney(expectedAmountCents) })}
          onSubmit={submitRequest}
          onError={showError}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

function RefundConsequences() {
  const { t } = useTranslation();
  const email = useProfile().data?.email ?? '';
  return (
    <>
      <GroupHeading title={t('wallet.refund.consequences')} />
      <RowGroup>
        <ListRow
          icon="wallet-outline"
          title={t('wallet.refund.emptiedTitle')}
          subtitle={t('wallet.refund.emptiedDetail')}
        />
        <ListRow
          icon="mail-outline"
          title={t('wallet.refund.contactTitle')}
          subtitle={t('wallet.refund.contactDetail', { email })}
        />
        <ListRow
          icon="albums-outline"
          title={t('wallet.refund.keptTitle')}
          subtitle={t('wallet.refund.keptDetail')}
        />
      </RowGroup>
    </>
  );
}
