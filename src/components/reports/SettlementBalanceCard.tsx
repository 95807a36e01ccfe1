import { useTranslation } from 'react-i18next';

import type { SettlementBalanceResponse } from '../../api/generated';
import { useOperatorName } from '../../hooks/queries/settings';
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
  const operatorName = useOperatorName();
  const { owedCents, creditLimitCents, availableCreditCents, status } = settlementBalance;
  return (
    <>
      <MetricCard
        label={t(`reports.settlementBalance.${viewer}.${getSettlementSide(owedCents)}`, {
          operatorName,
        })}
        value={formatMoney(Math.abs(owedCents))}
        details={[
          {
            label: t(`reports.settlementBalance.${viewer}.creditLimit`),
            value: formatMoney(creditLimitCents),
          },
          {
            label: t(`reports.settlementBalance.${viewer}.available`),
            value: formatMoney(availableCreditCents),
          },
        ]}
      />
      {status !== 'approved' && (
        <Banner
          tone="warning"
          message={t('reports.settlementBalance.notParticipating', {
            status: t(`approval.status.${status}`),
          })}
        />
      )}
      {status === 'approved' && availableCreditCents === 0 && (
        <Banner message={t(`reports.settlementBalance.${viewer}.noCredit`, { operatorName })} />
      )}
    </>
  );
}
