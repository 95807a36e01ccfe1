import { useTranslation } from 'react-i18next';

import { ReportSkeleton } from '../../components/domain/MetricCard';
import { CashCard, LiabilitiesCard } from '../../components/operator/LedgerCards';
import { PendingWorkList } from '../../components/operator/PendingWorkList';
import { QueryContent } from '../../components/states/QueryContent';
import { GroupHeading, ListRow, RowGroup, Screen, StackHeader } from '../../components/ui';
import { useOperatorOverview } from '../../hooks/queries/operator';
import { useOperatorName } from '../../hooks/queries/settings';
import type { RootScreenProps } from '../../types/navigation';

export function OperatorScreen({ navigation }: RootScreenProps<'Operator'>) {
  const { t } = useTranslation();
  const operatorName = useOperatorName();
  const overviewQuery = useOperatorOverview();

  return (
    <Screen header={<StackHeader title={operatorName} />} onRefresh={overviewQuery.refetch}>
      <QueryContent query={overviewQuery} skeleton={<ReportSkeleton />}>
        {(overview) => (
          <>
            <CashCard totals={overview.totals} />
            <GroupHeading title={t('operator.home.waiting')} />
            <PendingWorkList overview={overview} />
            <GroupHeading title={t('operator.home.manage')} />
            <RowGroup>
              <ListRow
                icon="layers-outline"
                title={t('operator.runs.title')}
                subtitle={t('operator.runs.summary', { count: overview.unsettledSalonCount })}
                onPress={() => navigation.navigate('SettlementRuns')}
              />
              <ListRow
                icon="help-buoy-outline"
                title={t('operatorSupport.title')}
                subtitle={t('operatorSupport.summary')}
                onPress={() => navigation.navigate('Support')}
              />
              <ListRow
                icon="storefront-outline"
                title={t('operator.salons.title')}
                subtitle={t('operator.salons.summary')}
                onPress={() => navigation.navigate('OperatorSalons')}
              />
              <ListRow
                icon="wallet-outline"
                title={t('operator.withdrawals.title')}
                subtitle={t('operator.withdrawals.summary')}
                onPress={() => navigation.navigate('Withdrawals')}
              />
            </RowGroup>
            <GroupHeading title={t('operator.home.liabilities')} />
            <LiabilitiesCard totals={overview.totals} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
