import { useTranslation } from 'react-i18next';

import { ReportSkeleton } from '../../components/domain/MetricCard';
import { LedgerTotalsCards } from '../../components/operator/LedgerTotalsCards';
import { QueryContent } from '../../components/states/QueryContent';
import {
  Badge,
  ListRow,
  type ListRowProps,
  RowGroup,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useOperatorOverview } from '../../hooks/queries/operator';
import type { RootScreenProps } from '../../types/navigation';

export function OperatorScreen({ navigation }: RootScreenProps<'Operator'>) {
  const { t } = useTranslation();
  const overviewQuery = useOperatorOverview();

  return (
    <Screen header={<StackHeader title={t('operator.title')} />} onRefresh={overviewQuery.refetch}>
      <QueryContent query={overviewQuery} skeleton={<ReportSkeleton />}>
        {(overview) => (
          <>
            <LedgerTotalsCards totals={overview.totals} />
            <RowGroup>
              <ListRow
                icon="storefront-outline"
                title={t('operator.salons.title')}
                subtitle={t('operator.salons.summary')}
                onPress={() => navigation.navigate('OperatorSalons')}
              />
              <PendingItemsRow
                icon="return-up-back-outline"
                title={t('operator.blockedRefunds.title')}
                subtitle={t('operator.blockedRefunds.summary')}
                count={overview.blockedRefundCount}
                onPress={() => navigation.navigate('BlockedRefunds')}
              />
              <PendingItemsRow
                icon="wallet-outline"
                title={t('operator.withdrawals.title')}
                subtitle={t('operator.withdrawals.summary')}
                count={overview.refundRequestCount}
                onPress={() => navigation.navigate('PendingWithdrawals')}
              />
            </RowGroup>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function PendingItemsRow({ count, ...rowProps }: ListRowProps & { count: number }) {
  const { t } = useTranslation();
  const badge = <Badge tone="warning" label={t('operator.waitingCount', { count })} />;
  return <ListRow trailing={count > 0 && badge} {...rowProps} />;
}
