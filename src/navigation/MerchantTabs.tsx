import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from './TabBar';
import { useOpenCalledTicket } from './useOpenCalledTicket';
import { useEmployment } from '../contexts/EmploymentContext';
import { CheckoutScreen } from '../screens/merchant/CheckoutScreen';
import { DashboardScreen } from '../screens/merchant/DashboardScreen';
import { MembersScreen } from '../screens/merchant/MembersScreen';
import { MerchantMeScreen } from '../screens/merchant/MerchantMeScreen';
import { QueueConsoleScreen } from '../screens/merchant/QueueConsoleScreen';
import type { MerchantTabRoutes } from '../types/navigation';

const Tabs = createBottomTabNavigator<MerchantTabRoutes>();

export function MerchantTabs() {
  const { isOwner } = useEmployment();
  useOpenCalledTicket();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {isOwner && <Tabs.Screen name="Dashboard" component={DashboardScreen} />}
      <Tabs.Screen name="QueueConsole" component={QueueConsoleScreen} />
      <Tabs.Screen name="Checkout" component={CheckoutScreen} />
      <Tabs.Screen name="Members" component={MembersScreen} />
      <Tabs.Screen name="MerchantMe" component={MerchantMeScreen} />
    </Tabs.Navigator>
  );
}
