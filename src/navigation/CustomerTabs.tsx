import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { MemberCenterTabs } from './MemberCenterTabs';
import { TabBar } from './TabBar';
import { useOpenCalledTicket } from './useOpenCalledTicket';
import { HomeScreen } from '../screens/customer/HomeScreen';
import { MeScreen } from '../screens/customer/MeScreen';
import { NearbyScreen } from '../screens/customer/NearbyScreen';
import type { CustomerTabRoutes } from '../types/navigation';

const Tabs = createBottomTabNavigator<CustomerTabRoutes>();

export function CustomerTabs() {
  useOpenCalledTicket();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Nearby" component={NearbyScreen} />
      <Tabs.Screen name="MemberCenter" component={MemberCenterTabs} />
      <Tabs.Screen name="Me" component={MeScreen} />
    </Tabs.Navigator>
  );
}
