import Animated, { FadeInDown } from 'react-native-reanimated';

import { HomeHeader } from '../../components/discovery/home/HomeHeader';
import { MembershipCard } from '../../components/discovery/home/MembershipCard';
import { NearbySalons } from '../../components/discovery/home/NearbySalons';
import { VisitedSalons } from '../../components/discovery/home/VisitedSalons';
import { OpenOrderCard } from '../../components/orders/OpenOrderCard';
import { HomeTickets } from '../../components/queue/ticket/HomeTickets';
import { QueryContent } from '../../components/states/QueryContent';
import { Screen } from '../../components/ui';
import { PendingTopupCard } from '../../components/wallet/PendingTopupCard';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useRefreshPosition } from '../../hooks/device/position';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useSummary } from '../../hooks/queries/summary';
import { durations } from '../../theme';

export function HomeScreen() {
  const { queryClient } = useDependencies();
  const refreshPosition = useRefreshPosition();
  const { data: summary, isError, isPaused } = useSummary();
  // `CurrentActivity` then reports the failure, which the salon lists would only repeat.
  const isSummaryUnavailable = !summary && (isError || isPaused);
  const refreshContent = () => Promise.all([refreshPosition(), queryClient.invalidateQueries()]);
  return (
    <Screen header={<HomeHeader />} onRefresh={refreshContent}>
      <MembershipCard />
      <CurrentActivity />
      {!isSummaryUnavailable && (
        <>
          <VisitedSalons />
          <NearbySalons />
        </>
      )}
    </Screen>
  );
}

/** Open orders, the live ticket and a pending top-up, or why they are missing or out of date. */
function CurrentActivity() {
  const navigation = useRootNavigation();
  const summaryQuery = useSummary();
  if (!summaryQuery.isEnabled || summaryQuery.isLoading) return null;
  return (
    <QueryContent query={summaryQuery}>
      {({ activeTicket, otherTickets, openOrders, pendingTopup }) => (
        <>
          {openOrders.map((order) => (
            <Animated.View key={order.id} entering={FadeInDown.duration(durations.medium)}>
              <OpenOrderCard order={order} />
            </Animated.View>
          ))}
          <HomeTickets activeTicket={activeTicket} otherTickets={otherTickets} />
          {pendingTopup && (
            <PendingTopupCard
              topup={pendingTopup}
              onPress={({ id }) => navigation.navigate('TopupStatus', { topupId: id })}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
