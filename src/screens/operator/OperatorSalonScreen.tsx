import { useTranslation } from 'react-i18next';

import { SalonActions } from '../../components/operator/SalonActions';
import { PositionCard } from '../../components/reports/PositionCard';
import { StatementLineList } from '../../components/reports/StatementLineList';
import { GroupHeading, Screen, StackHeader } from '../../components/ui';
import { useOperatorSalon, useOperatorStatementLines } from '../../hooks/operator';
import type { RootScreenProps } from '../../types/navigation';

export function OperatorSalonScreen({ route }: RootScreenProps<'OperatorSalon'>) {
  const { t } = useTranslation();
  const positionQuery = useOperatorSalon(route.params.salonId);
  const linesQuery = useOperatorStatementLines(route.params.salonId);

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={positionQuery.data?.name ?? t('operator.salon')} />}
    >
      <StatementLineList
        linesQuery={linesQuery}
        summaryQuery={positionQuery}
        renderSummary={(position) => (
          <>
            <PositionCard position={position} viewer="operator" />
            <SalonActions position={position} />
            <GroupHeading title={t('reports.statement.title')} />
          </>
        )}
      />
    </Screen>
  );
}
