import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { NearbyFilters, SearchArea } from './map';
import type { ServiceCategory } from '../api/generated';

type NearbyParams = { category?: ServiceCategory };

export type MemberCenterRoutes = {
  Balance: undefined;
  Orders: undefined;
  ServiceCards: undefined;
  Coupons: undefined;
};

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

export type CustomerRoutes = {
  ChangeEmail: undefined;
  DeleteAccount: undefined;
  EditHairProfile: undefined;
  EditProfile: undefined;
  HairProfile: undefined;
  JoinQueue: {
    queueCode: string;
    /** The phone's time, set when the code has just been scanned or typed. */
    scannedAt?: number;
    // The choices are parameters so that the saved route keeps them through sign-in.
    serviceIds?: string[];
    preferredStaffId?: string | null;
    companions?: { displayName: string; serviceId: string }[];
  };
  MemberCode: undefined;
  NearbyMap: { area: SearchArea; filters: NearbyFilters };
  Pay: { orderId: string };
  Receipt: { orderId: string; isNewPayment?: boolean };
  WithdrawalStatus: { transactionId: string };
  RequestWithdrawal: undefined;
  ResetPin: undefined;
  SalonDetail: { salonId: string; branchId?: string };
  Scan: undefined;
  SetPin: undefined;
  Ticket: { ticketId: string };
  Topup: { minimumCents?: number };
  /** `isNew` is set when the user comes from the top-up form instead of the history. */
  TopupStatus: { topupId: string; isNew?: boolean };
  Wallet: undefined;
};

export type MerchantRoutes = {
  AddGuest: undefined;
  AuditLog: undefined;
  /** `isNew` is set by the form that has just created the order. */
  OrderDetail: { orderId: string; isNew?: boolean };
  BranchCode: { branchId: string };
  BranchForm: { branchId?: string };
  BranchPhotos: { branchId: string };
  Branches: undefined;
  BusinessDetails: undefined;
  CounterTopup: { code: string } | undefined;
  CouponForm: { couponId?: string };
  DayClose: undefined;
  EditMember: { userId: string };
  Greeting: undefined;
  ImportMembers: undefined;
  InviteStaff: undefined;
  IssueCard: { userId: string };
  LinkGuest: { guestId: string; guestName: string };
  Marketing: undefined;
  MemberDetail: { userId: string };
  MergeGuest: { guestId: string };
  OwnMetrics: undefined;
  /** `orderId` is an order to copy. Without `isAdditional`, an existing order opens instead. */
  NewOrder: { userId: string; ticketId?: string; orderId?: string; isAdditional?: boolean };
  QueueReport: undefined;
  Reports: undefined;
  RevenueReport: undefined;
  SalonName: undefined;
  SalonSetup: { mode: 'join' | 'create' };
  ScanMember: { destination: 'MemberDetail' | 'NewOrder' };
  ServiceForm: { serviceId?: string };
  Services: undefined;
  Staff: undefined;
  StaffForm: { staffId: string };
  SettlementStatement: undefined;
  TaxSettings: undefined;
  Transactions: undefined;
  UnpaidOrders: undefined;
  UnusedVisits: undefined;
  WalkIn: { branchId: string };
};

export type OperatorRoutes = {
  Applications: undefined;
  BlockedRefunds: undefined;
  CustomerHistory: { userId: string; list: 'walletEntries' | 'orders' | 'auditEntries' };
  Operator: undefined;
  OperatorCustomer: { userId: string };
  OperatorOrder: { orderId: string };
  OperatorSalon: { salonId: string };
  OperatorSalons: undefined;
  RecordTransfer: { salonId: string };
  SalonReview: { salonId: string };
  SettlementRun: { runId: string };
  SettlementRuns: undefined;
  Support: undefined;
  Withdrawals: undefined;
};

export type RootRoutes = {
  CustomerTabs: NavigatorScreenParams<CustomerTabRoutes> | undefined;
  MerchantTabs: NavigatorScreenParams<MerchantTabRoutes> | undefined;
  SignIn: undefined;
  Onboarding: undefined;
} & CustomerRoutes &
  MerchantRoutes &
  OperatorRoutes;

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

/** Who may open a screen: anyone, a signed-in user, or active staff of a salon. */
export type ScreenAccess = 'public' | 'account' | 'staff';

/** Every name is required, so a route without a screen is a compile error. */
export type ScreenTable<Names extends keyof RootRoutes> = {
  [Name in Names]: {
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
