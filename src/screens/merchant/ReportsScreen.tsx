import { useTranslation } from 'react-i18next';

import { MetricCardSkeleton } from '../../components/domain/MetricCard';
import { SettlementBalanceCard } from '../../components/reports/SettlementBalanceCard';
import { QueryContent } from '../../components/states/QueryContent';
import { ListRow, RowGroup, Screen, StackHeader } from '../../components/ui';
import { useSettlementBalance } from '../../hooks/queries/reports';
import type { RootScreenProps } from '../../types/navigation';

const REPORTS = [
  { name: 'settlementStatement', route: 'SettlementStatement', icon: 'document-text-outline' },
  { name: 'dayClose', route: 'DayClose', icon: 'cash-outline' },
  { name: 'revenue', route: 'RevenueReport', icon: 'trending-up-outline' },
  { name: 'unusedVisits', route: 'UnusedVisits', icon: 'albums-outline' },
  { name: 'queue', route: 'QueueReport', icon: 'time-outline' },
  { name: 'audit', route: 'AuditLog', icon: 'shield-checkmark-outline' },
] as const;

export function ReportsScreen({ navigation }: RootScreenProps<'Reports'>) {
  const { t } = useTranslation();
  const settlementBalanceQuery = useSettlementBalance();

  return (
    <Screen
      header={<StackHeader title={t('reports.title')} />}
      onRefresh={settlementBalanceQuery.refetch}
    >
      <QueryContent query={settlementBalanceQuery} skeleton={<MetricCardSkeleton />}>
        {(settlementBalance) => (
          <SettlementBalanceCard settlementBalance={settlementBalance} viewer="owner" />
        )}
      </QueryContent>
      <RowGroup>
        {REPORTS.map(({ name, route, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`reports.${name}.title`)}
            subtitle={t(`reports.${name}.summary`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
