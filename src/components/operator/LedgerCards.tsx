import { useTranslation } from 'react-i18next';

import type { LedgerTotalsResponse } from '../../api/generated';
import { formatMoney } from '../../utils/currency';
import { MetricCard } from '../domain/MetricCard';
import { BreakdownCard } from '../reports/BreakdownCard';
import { Banner } from '../ui';

/** The operator's cash, and whether it equals the total of `LiabilitiesCard`. */
export function CashCard({ totals }: { totals: LedgerTotalsResponse }) {
  const { t } = useTranslation();
  const { operatorCashCents, isBalanced } = totals;
  return (
    <>
      <MetricCard
        label={t('operator.totals.cash')}
        value={formatMoney(operatorCashCents)}
        caption={isBalanced && t('operator.totals.balanced')}
      />
      {!isBalanced && <Banner tone="danger" message={t('operator.totals.unbalanced')} />}
    </>
  );
}

export function LiabilitiesCard({ totals }: { totals: LedgerTotalsResponse }) {
  const { t } = useTranslation();
  const { walletCents, salonCents, pendingRefundCents } = totals;
  return (
    <BreakdownCard
      metrics={[
        { label: t('operator.totals.wallets'), cents: walletCents },
        { label: t('operator.totals.salons'), cents: salonCents },
        { label: t('operator.totals.pendingWithdrawals'), cents: pendingRefundCents },
      ]}
      total={{
        label: t('operator.totals.owed'),
        cents: walletCents + salonCents + pendingRefundCents,
      }}
    />
  );
}
