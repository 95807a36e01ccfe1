import { useTranslation } from 'react-i18next';

import type { SettlementBalanceResponse } from '../../../api/generated';
import { formatMoney } from '../../../utils/currency';
import { getSettlementSide } from '../../../utils/reportMetrics';
import { InitialsCircle, ListRow, Text } from '../../ui';

interface SettlementBalanceRowProps {
  settlementBalance: SettlementBalanceResponse;
  onPress?: () => void;
}

export function SettlementBalanceRow({ settlementBalance, onPress }: SettlementBalanceRowProps) {
  const { t } = useTranslation();
  const { name, status, participating, owedCents, creditLimitCents } = settlementBalance;
  return (
    <ListRow
      leading={<InitialsCircle name={name} tone={participating ? 'accent' : 'neutral'} />}
      title={name}
      subtitle={
        participating
          ? t('operator.salons.limit', { amount: formatMoney(creditLimitCents) })
          : t(`approval.status.${status}`)
      }
      trailing={
        <>
          <Text variant="cardTitle">{formatMoney(Math.abs(owedCents))}</Text>
          <Text variant="secondary">
            {t(`operator.salons.side.${getSettlementSide(owedCents)}`)}
          </Text>
        </>
      }
      onPress={onPress}
    />
  );
}
