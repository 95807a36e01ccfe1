import { UnpaidBillsRow } from '../../components/checkout/UnpaidBillsRow';
import { RevenueChartCard } from '../../components/dashboard/RevenueChartCard';
import { SectionLinks } from '../../components/dashboard/SectionLinks';
import { SetupChecklistCard } from '../../components/dashboard/SetupChecklistCard';
import { TodayCard } from '../../components/dashboard/TodayCard';
import { MerchantHeader } from '../../components/merchant/MerchantHeader';
import { ReportSkeleton } from '../../components/reports/ReportSkeleton';
import { QueryContent } from '../../components/states/QueryContent';
import { Screen } from '../../components/ui';
import { useDashboard } from '../../hooks/dashboard';

export function DashboardScreen() {
  const dashboardQuery = useDashboard();
  const { unpaidBillCount = 0, oldestUnpaidAt } = dashboardQuery.data ?? {};

  return (
    <Screen header={<MerchantHeader allowsAllBranches />} onRefresh={dashboardQuery.refetch}>
      <QueryContent query={dashboardQuery} skeleton={<ReportSkeleton />}>
        {(dashboard) => (
          <>
            <TodayCard dashboard={dashboard} />
            <SetupChecklistCard />
            <RevenueChartCard dashboard={dashboard} />
          </>
        )}
      </QueryContent>
      <SectionLinks />
      {oldestUnpaidAt ? (
        <UnpaidBillsRow count={unpaidBillCount} oldestCreatedAt={oldestUnpaidAt} />
      ) : null}
    </Screen>
  );
}
