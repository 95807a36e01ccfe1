import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { AccessGuard } from './AccessGuard';
import { customerScreens } from './customerScreens';
import { CustomerTabs } from './CustomerTabs';
import { merchantScreens } from './merchantScreens';
import { MerchantTabs } from './MerchantTabs';
import { operatorScreens } from './operatorScreens';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { RootRoutes, ScreenTable } from '../types/navigation';

const Stack = createNativeStackNavigator();

const screens: ScreenTable<keyof RootRoutes> = {
  CustomerTabs: { component: CustomerTabs, access: 'public' },
  MerchantTabs: { component: MerchantTabs, access: 'staff' },
  SignIn: { component: SignInScreen, access: 'public' },
  Onboarding: { component: OnboardingScreen, access: 'account' },
  ...customerScreens,
  ...merchantScreens,
  ...operatorScreens,
};

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, { component, access }]) => (
        <Stack.Screen
          key={name}
          name={name}
          // `ScreenTable` has already checked each component against its route's parameters.
          component={component as ComponentType}
          layout={({ children }) => <AccessGuard access={access}>{children}</AccessGuard>}
        />
      ))}
    </Stack.Navigator>
  );
}
