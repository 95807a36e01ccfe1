import { useTranslation } from 'react-i18next';

import { BalanceCard } from './BalanceCard';
import { PendingTopupCard } from './PendingTopupCard';
import type { SummaryResponse } from '../../api/generated';
import { useRefetchOnFocus } from '../../hooks/navigation/useRefetchOnFocus';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useOperatorName } from '../../hooks/queries/settings';
import { useWalletOverview } from '../../hooks/queries/wallet';
import { formatMoney } from '../../utils/currency';
import { formatDateTime } from '../../utils/dates';
import { Banner, Button } from '../ui';

/** The balance card, followed by whatever is pending or limited. */
export function WalletOverview({ summary }: { summary: SummaryResponse }) {
  const { t } = useTranslation();
  const operatorName = useOperatorName();
  const navigation = useRootNavigation();
  const overview = useWalletOverview();
  useRefetchOnFocus(overview);
  const {
    savedCents = 0,
    pendingRefundCents = 0,
    limitedUntil,
    remainingPaymentCents,
  } = overview.data ?? {};

  return (
    <>
      <BalanceCard
        balanceCents={summary.balanceCents}
        caption={
          savedCents > 0
            ? t('wallet.saved', { amount: formatMoney(savedCents) })
            : t('wallet.nothingSaved')
        }
        action={
          <Button
            isCompact
            variant="onGradient"
            icon="add"
            label={t('topups.title')}
            onPress={() => navigation.navigate('Topup', {})}
          />
        }
      />
      {overview.data?.isFrozen && (
        <Banner
          tone="warning"
          icon="snow-outline"
          message={t('support.frozen', { operatorName })}
        />
      )}
      {summary.pendingTopup && (
        <PendingTopupCard
          topup={summary.pendingTopup}
          onPress={({ id }) => navigation.navigate('TopupStatus', { topupId: id })}
        />
      )}
      {pendingRefundCents > 0 && (
        <Banner
          icon="time-outline"
          message={t('wallet.withdrawal.pendingTotal', { amount: formatMoney(pendingRefundCents) })}
        />
      )}
      {limitedUntil && (
        <Banner
          icon="shield-checkmark-outline"
          message={t('wallet.limited', {
            amount: formatMoney(remainingPaymentCents ?? 0),
            time: formatDateTime(limitedUntil),
          })}
        />
      )}
    </>
  );
}
