import { useTranslation } from 'react-i18next';

import type { LedgerTotalsResponse } from '../../api/generated';
import { formatMoney } from '../../utils/currency';
import { BreakdownCard } from '../reports/BreakdownCard';
import { ListRow } from '../ui';

/** Both sides of the ledger invariant. */
export function LedgerTotalsCard({ totals }: { totals: LedgerTotalsResponse }) {
  const { t } = useTranslation();
  const { walletCents, salonCents, pendingRefundCents, operatorCashCents, isBalanced } = totals;
  return (
    <BreakdownCard
      heading={
        <ListRow
          icon={isBalanced ? 'checkmark' : 'alert'}
          iconTone={isBalanced ? 'success' : 'danger'}
          title={t('operator.totals.cash', { amount: formatMoney(operatorCashCents) })}
          subtitle={isBalanced ? t('operator.totals.balanced') : null}
        />
      }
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
