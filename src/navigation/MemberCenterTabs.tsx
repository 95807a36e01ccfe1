import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { MemberCenterTabBar } from './MemberCenterTabBar';
import { SignedOutMessage } from '../components/states/SignedOutMessage';
import { Screen, TabHeader } from '../components/ui';
import { useUserId } from '../hooks/queries/profile';
import { BalanceScreen } from '../screens/customer/BalanceScreen';
import { CouponsScreen } from '../screens/customer/CouponsScreen';
import { OrdersScreen } from '../screens/customer/OrdersScreen';
import { ServiceCardsScreen } from '../screens/customer/ServiceCardsScreen';
import type { MemberCenterRoutes } from '../types/navigation';

const Tabs = createBottomTabNavigator<MemberCenterRoutes>();

const SIGNED_OUT_ILLUSTRATIONS = {
  Balance: 'wallet',
  Orders: 'receipt',
  ServiceCards: 'serviceCard',
  Coupons: 'coupon',
} as const;

export function MemberCenterTabs() {
  const { t } = useTranslation();
  const isSignedIn = useUserId() !== null;

  return (
    <Screen header={<TabHeader title={t('wallet.memberCenter.title')} />} isScrollable={false}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        tabBar={(props) => <MemberCenterTabBar {...props} />}
        screenLayout={({ route, children }) =>
          isSignedIn ? children : <SignedOutTab name={route.name} />
        }
      >
        <Tabs.Screen name="Balance" component={BalanceScreen} />
        <Tabs.Screen name="Orders" component={OrdersScreen} />
        <Tabs.Screen name="ServiceCards" component={ServiceCardsScreen} />
        <Tabs.Screen name="Coupons" component={CouponsScreen} />
      </Tabs.Navigator>
    </Screen>
  );
}

function SignedOutTab({ name }: { name: keyof MemberCenterRoutes }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <SignedOutMessage
        illustration={SIGNED_OUT_ILLUSTRATIONS[name]}
        title={t(`wallet.memberCenter.${name}.signedOutTitle`)}
        message={t(`wallet.memberCenter.${name}.signedOutMessage`)}
      />
    </Screen>
  );
}
