import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { AccessGuard } from './AccessGuard';
import { CustomerTabs } from './CustomerTabs';
import { MerchantTabs } from './MerchantTabs';
import { featureScreens } from './screenGroups';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { ScreenGroup } from '../types/navigation';

const Stack = createNativeStackNavigator();

const screens: ScreenGroup = {
  CustomerTabs: { component: CustomerTabs, access: 'public' },
  MerchantTabs: { component: MerchantTabs, access: 'staff' },
  SignIn: { component: SignInScreen, access: 'public' },
  Onboarding: { component: OnboardingScreen, access: 'account' },
  ...featureScreens,
};

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, { component, access }]) => (
        <Stack.Screen
          key={name}
          name={name}
          // `ScreenGroup` has already checked each component against its route's parameters.
          component={component as ComponentType}
          layout={({ children }) => <AccessGuard access={access}>{children}</AccessGuard>}
        />
      ))}
    </Stack.Navigator>
  );
}
