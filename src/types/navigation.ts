import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AccountRoutes } from './routes/account';
import type { CouponRoutes } from './routes/coupons';
import type { DiscoveryRoutes, NearbyParams } from './routes/discovery';
import type { MemberRoutes } from './routes/members';
import type { OperatorRoutes } from './routes/operator';
import type { OrderRoutes } from './routes/orders';
import type { PublicQueueRoutes, QueueRoutes } from './routes/queue';
import type { ReportRoutes } from './routes/reports';
import type { SalonRoutes } from './routes/salons';
import type { MemberCenterRoutes, WalletRoutes } from './routes/wallet';

export type CustomerTabRoutes = {
  Home: undefined;
  Nearby: NearbyParams | undefined;
  MemberCenter: NavigatorScreenParams<MemberCenterRoutes> | undefined;
  Me: undefined;
};

export type MerchantTabRoutes = {
  Dashboard: undefined;
  QueueConsole: undefined;
  Checkout: undefined;
  Members: undefined;
  MerchantMe: undefined;
};

export type RootRoutes = {
  CustomerTabs: NavigatorScreenParams<CustomerTabRoutes> | undefined;
  MerchantTabs: NavigatorScreenParams<MerchantTabRoutes> | undefined;
  SignIn: undefined;
  Onboarding: undefined;
} & AccountRoutes &
  CouponRoutes &
  DiscoveryRoutes &
  MemberRoutes &
  OperatorRoutes &
  OrderRoutes &
  PublicQueueRoutes &
  QueueRoutes &
  ReportRoutes &
  SalonRoutes &
  WalletRoutes;

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

/** Who may open a screen: anyone, a signed-in user, or active staff of a salon. */
export type ScreenAccess = 'public' | 'account' | 'staff';

export type ScreenGroup = {
  [Name in keyof RootRoutes]?: {
    component: ComponentType<RootScreenProps<Name>>;
    access: ScreenAccess;
  };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootRoutes {}
  }
}
