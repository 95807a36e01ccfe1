import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SettlementLineResponse } from '../../api/generated';
import { SalonActions } from '../../components/operator/salons/SalonActions';
import { ReverseTransferSheet } from '../../components/operator/settlement/ReverseTransferSheet';
import { SettlementBalanceCard } from '../../components/reports/SettlementBalanceCard';
import { SettlementLineList } from '../../components/reports/SettlementLineList';
import { GroupHeading, Screen, StackHeader } from '../../components/ui';
import { useOperatorSalon } from '../../hooks/queries/operator';
import { useOperatorSettlementLines } from '../../hooks/queries/settlement';
import type { RootScreenProps } from '../../types/navigation';

export function OperatorSalonScreen({ route }: RootScreenProps<'OperatorSalon'>) {
  const { t } = useTranslation();
  const salonQuery = useOperatorSalon(route.params.salonId);
  const linesQuery = useOperatorSettlementLines(route.params.salonId);
  const [selectedTransfer, setSelectedTransfer] = useState<SettlementLineResponse | null>(null);

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={salonQuery.data?.name ?? t('operator.salon')} />}
    >
      <SettlementLineList
        linesQuery={linesQuery}
        summaryQuery={salonQuery}
        renderSummary={(salon) => (
          <>
            <SettlementBalanceCard settlementBalance={salon} viewer="operator" />
            <SalonActions salon={salon} />
            <GroupHeading title={t('reports.settlementStatement.title')} />
          </>
        )}
        onOpenTransfer={salonQuery.data?.isOwnSalon ? undefined : setSelectedTransfer}
      />
      {selectedTransfer && (
        <ReverseTransferSheet
          transfer={selectedTransfer}
          onClose={() => setSelectedTransfer(null)}
        />
      )}
    </Screen>
  );
}
