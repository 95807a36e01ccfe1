import { useTranslation } from 'react-i18next';

import { PositionCard } from '../../components/reports/PositionCard';
import { FigureCardSkeleton } from '../../components/reports/ReportSkeleton';
import { QueryContent } from '../../components/states/QueryContent';
import { ListRow, RowGroup, Screen, StackHeader } from '../../components/ui';
import { useSalonPosition } from '../../hooks/reports';
import type { RootScreenProps } from '../../types/navigation';

const REPORTS = [
  { name: 'statement', route: 'Statement', icon: 'document-text-outline' },
  { name: 'dayClose', route: 'DayClose', icon: 'cash-outline' },
  { name: 'revenue', route: 'RevenueReport', icon: 'trending-up-outline' },
  { name: 'unusedVisits', route: 'UnusedVisits', icon: 'albums-outline' },
  { name: 'queue', route: 'QueueReport', icon: 'time-outline' },
  { name: 'audit', route: 'AuditLog', icon: 'shield-checkmark-outline' },
] as const;

export function ReportsScreen({ navigation }: RootScreenProps<'Reports'>) {
  const { t } = useTranslation();
  const positionQuery = useSalonPosition();

  return (
    <Screen header={<StackHeader title={t('reports.title')} />} onRefresh={positionQuery.refetch}>
      <QueryContent query={positionQuery} skeleton={<FigureCardSkeleton />}>
        {(position) => <PositionCard position={position} viewer="owner" />}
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
