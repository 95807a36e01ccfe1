import { useTranslation } from 'react-i18next';

import type { LedgerTotalsResponse } from '../../api/generated';
import { formatMoney } from '../../utils/currency';
import { BreakdownCard } from '../reports/BreakdownCard';
import { FigureCard } from '../reports/FigureCard';
import { Banner } from '../ui';

/** Both sides of the ledger invariant. */
export function LedgerTotalsCards({ totals }: { totals: LedgerTotalsResponse }) {
  const { t } = useTranslation();
  const { walletCents, salonCents, pendingRefundCents, operatorCashCents, isBalanced } = totals;
  return (
    <>
      <FigureCard
        label={t('operator.totals.cash')}
        value={formatMoney(operatorCashCents)}
        badge={isBalanced ? t('operator.totals.balanced') : undefined}
      />
      {!isBalanced && <Banner tone="danger" message={t('operator.totals.unbalanced')} />}
      <BreakdownCard
        parts={[
          { label: t('operator.totals.wallets'), cents: walletCents },
          { label: t('operator.totals.salons'), cents: salonCents },
          { label: t('operator.totals.pendingRefunds'), cents: pendingRefundCents },
        ]}
        total={{
          label: t('operator.totals.owed'),
          cents: walletCents + salonCents + pendingRefundCents,
        }}
      />
    </>
  );
}
