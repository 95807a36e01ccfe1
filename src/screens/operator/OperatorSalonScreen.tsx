import { useTranslation } from 'react-i18next';

import { SalonActions } from '../../components/operator/SalonActions';
import { SettlementBalanceCard } from '../../components/reports/SettlementBalanceCard';
import { SettlementLineList } from '../../components/reports/SettlementLineList';
import { GroupHeading, Screen, StackHeader } from '../../components/ui';
import { useOperatorSalon, useOperatorSettlementLines } from '../../hooks/queries/operator';
import type { RootScreenProps } from '../../types/navigation';

export function OperatorSalonScreen({ route }: RootScreenProps<'OperatorSalon'>) {
  const { t } = useTranslation();
  const settlementBalanceQuery = useOperatorSalon(route.params.salonId);
  const linesQuery = useOperatorSettlementLines(route.params.salonId);

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={settlementBalanceQuery.data?.name ?? t('operator.salon')} />}
    >
      <SettlementLineList
        linesQuery={linesQuery}
        summaryQuery={settlementBalanceQuery}
        renderSummary={(settlementBalance) => (
          <>
            <SettlementBalanceCard settlementBalance={settlementBalance} viewer="operator" />
            <SalonActions settlementBalance={settlementBalance} />
            <GroupHeading title={t('reports.settlementStatement.title')} />
          </>
        )}
      />
    </Screen>
  );
}
