import { useTranslation } from 'react-i18next';

import type { SettlementBalanceResponse } from '../../api/generated';
import { formatMoney } from '../../utils/currency';
import { getSettlementSide } from '../../utils/reportMetrics';
import { MetricCard } from '../domain/MetricCard';
import { Banner } from '../ui';

interface SettlementBalanceCardProps {
  settlementBalance: SettlementBalanceResponse;
  viewer: 'owner' | 'operator';
}

export function SettlementBalanceCard({ settlementBalance, viewer }: SettlementBalanceCardProps) {
  const { t } = useTranslation();
  const { owedCents, creditLimitCents, availableCreditCents, participating } = settlementBalance;
  return (
    <>
      <MetricCard
        label={t(`reports.settlementBalance.${viewer}.${getSettlementSide(owedCents)}`)}
        value={formatMoney(Math.abs(owedCents))}
        details={[
          {
            label: t('reports.settlementBalance.creditLimit'),
            value: formatMoney(creditLimitCents),
          },
          {
            label: t('reports.settlementBalance.available'),
            value: formatMoney(availableCreditCents),
          },
        ]}
      />
      {!participating && (
        <Banner tone="warning" message={t(`reports.settlementBalance.${viewer}.suspended`)} />
      )}
      {participating && availableCreditCents === 0 && (
        <Banner message={t(`reports.settlementBalance.${viewer}.noCredit`)} />
      )}
    </>
  );
}
