import { ChartCardSkeleton } from '../../components/charts/ChartCard';
import { MetricCardSkeleton } from '../../components/domain/MetricCard';
import { UnpaidOrdersRow } from '../../components/orders/checkout/UnpaidOrdersRow';
import { OperatorNotices } from '../../components/reports/dashboard/OperatorNotices';
import { RevenueChartCard } from '../../components/reports/dashboard/RevenueChartCard';
import { SectionLinks } from '../../components/reports/dashboard/SectionLinks';
import { SetupChecklistCard } from '../../components/reports/dashboard/SetupChecklistCard';
import { TodayCard } from '../../components/reports/dashboard/TodayCard';
import { MerchantHeader } from '../../components/salon/MerchantHeader';
import { QueryContent } from '../../components/states/QueryContent';
import { Screen } from '../../components/ui';
import { useDashboard } from '../../hooks/queries/dashboard';

export function DashboardScreen() {
  const dashboardQuery = useDashboard();
  const { unpaidBillCount = 0, oldestUnpaidAt } = dashboardQuery.data ?? {};

  return (
    <Screen header={<MerchantHeader allowsAllBranches />} onRefresh={dashboardQuery.refetch}>
      <QueryContent query={dashboardQuery} skeleton={<MetricCardSkeleton />}>
        {(dashboard) => (
          <>
            <TodayCard dashboard={dashboard} />
            <OperatorNotices />
            <SetupChecklistCard />
          </>
        )}
      </QueryContent>
      <SectionLinks />
      {oldestUnpaidAt ? (
        <UnpaidOrdersRow count={unpaidBillCount} oldestCreatedAt={oldestUnpaidAt} />
      ) : null}
      {dashboardQuery.isLoading && <ChartCardSkeleton />}
      {dashboardQuery.data && <RevenueChartCard dashboard={dashboardQuery.data} />}
    </Screen>
  );
}
