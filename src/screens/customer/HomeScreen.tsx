import Animated, { FadeInDown } from 'react-native-reanimated';

import { CategoryShortcuts } from '../../components/home/CategoryShortcuts';
import { HomeHeader } from '../../components/home/HomeHeader';
import { MembershipCard } from '../../components/home/MembershipCard';
import { SalonCarousel } from '../../components/home/SalonCarousel';
import { OpenBillCard } from '../../components/orders/OpenBillCard';
import { QueryContent } from '../../components/states/QueryContent';
import { ActiveTicketCard } from '../../components/ticket/ActiveTicketCard';
import { PendingTopupCard } from '../../components/topups/PendingTopupCard';
import { Screen } from '../../components/ui';
import { useServices } from '../../contexts/ServicesContext';
import { useSummary } from '../../hooks/summary';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { durations } from '../../theme';

export function HomeScreen() {
  const { queryClient } = useServices();
  return (
    <Screen header={<HomeHeader />} onRefresh={() => queryClient.invalidateQueries()}>
      <MembershipCard />
      <CurrentActivity />
      <CategoryShortcuts />
      <SalonCarousel />
    </Screen>
  );
}

/** Open bills, the live ticket and a pending top-up, or why they are missing or out of date. */
function CurrentActivity() {
  const navigation = useRootNavigation();
  const summaryQuery = useSummary();
  if (!summaryQuery.isEnabled || summaryQuery.isLoading) return null;
  return (
    <QueryContent query={summaryQuery}>
      {({ activeTicket, openOrders, pendingTopup }) => (
        <>
          {openOrders.map((order) => (
            <Animated.View key={order.id} entering={FadeInDown.duration(durations.medium)}>
              <OpenBillCard order={order} />
            </Animated.View>
          ))}
          {activeTicket && <ActiveTicketCard ticket={activeTicket} />}
          {pendingTopup && (
            <PendingTopupCard
              topup={pendingTopup}
              onPress={({ id }) => navigation.navigate('TopUpStatus', { topupId: id })}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
