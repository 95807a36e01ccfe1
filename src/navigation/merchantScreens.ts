import { AddGuestScreen } from '../screens/merchant/AddGuestScreen';
import { AuditLogScreen } from '../screens/merchant/AuditLogScreen';
import { BranchCodeScreen } from '../screens/merchant/BranchCodeScreen';
import { BranchesScreen } from '../screens/merchant/BranchesScreen';
import { BranchFormScreen } from '../screens/merchant/BranchFormScreen';
import { BranchPhotosScreen } from '../screens/merchant/BranchPhotosScreen';
import { BusinessDetailsScreen } from '../screens/merchant/BusinessDetailsScreen';
import { CounterTopupScreen } from '../screens/merchant/CounterTopupScreen';
import { CouponFormScreen } from '../screens/merchant/CouponFormScreen';
import { DayCloseScreen } from '../screens/merchant/DayCloseScreen';
import { EditMemberScreen } from '../screens/merchant/EditMemberScreen';
import { GreetingScreen } from '../screens/merchant/GreetingScreen';
import { ImportMembersScreen } from '../screens/merchant/ImportMembersScreen';
import { InviteStaffScreen } from '../screens/merchant/InviteStaffScreen';
import { IssueCardScreen } from '../screens/merchant/IssueCardScreen';
import { LinkGuestScreen } from '../screens/merchant/LinkGuestScreen';
import { MarketingScreen } from '../screens/merchant/MarketingScreen';
import { MemberDetailScreen } from '../screens/merchant/MemberDetailScreen';
import { MergeGuestScreen } from '../screens/merchant/MergeGuestScreen';
import { NewOrderScreen } from '../screens/merchant/NewOrderScreen';
import { OrderDetailScreen } from '../screens/merchant/OrderDetailScreen';
import { OwnMetricsScreen } from '../screens/merchant/OwnMetricsScreen';
import { QueueReportScreen } from '../screens/merchant/QueueReportScreen';
import { ReportsScreen } from '../screens/merchant/ReportsScreen';
import { RevenueReportScreen } from '../screens/merchant/RevenueReportScreen';
import { SalonNameScreen } from '../screens/merchant/SalonNameScreen';
import { SalonSetupScreen } from '../screens/merchant/SalonSetupScreen';
import { ScanMemberScreen } from '../screens/merchant/ScanMemberScreen';
import { ServiceFormScreen } from '../screens/merchant/ServiceFormScreen';
import { ServicesScreen } from '../screens/merchant/ServicesScreen';
import { SettlementStatementScreen } from '../screens/merchant/SettlementStatementScreen';
import { StaffFormScreen } from '../screens/merchant/StaffFormScreen';
import { StaffScreen } from '../screens/merchant/StaffScreen';
import { TaxSettingsScreen } from '../screens/merchant/TaxSettingsScreen';
import { TransactionsScreen } from '../screens/merchant/TransactionsScreen';
import { UnpaidOrdersScreen } from '../screens/merchant/UnpaidOrdersScreen';
import { UnusedVisitsScreen } from '../screens/merchant/UnusedVisitsScreen';
import { WalkInScreen } from '../screens/merchant/WalkInScreen';
import type { MerchantRoutes, ScreenTable } from '../types/navigation';

export const merchantScreens: ScreenTable<keyof MerchantRoutes> = {
  AddGuest: { component: AddGuestScreen, access: 'staff' },
  AuditLog: { component: AuditLogScreen, access: 'staff' },
  OrderDetail: { component: OrderDetailScreen, access: 'staff' },
  BranchCode: { component: BranchCodeScreen, access: 'staff' },
  BranchForm: { component: BranchFormScreen, access: 'staff' },
  BranchPhotos: { component: BranchPhotosScreen, access: 'staff' },
  Branches: { component: BranchesScreen, access: 'staff' },
  BusinessDetails: { component: BusinessDetailsScreen, access: 'staff' },
  CounterTopup: { component: CounterTopupScreen, access: 'staff' },
  CouponForm: { component: CouponFormScreen, access: 'staff' },
  DayClose: { component: DayCloseScreen, access: 'staff' },
  EditMember: { component: EditMemberScreen, access: 'staff' },
  Greeting: { component: GreetingScreen, access: 'staff' },
  ImportMembers: { component: ImportMembersScreen, access: 'staff' },
  InviteStaff: { component: InviteStaffScreen, access: 'staff' },
  IssueCard: { component: IssueCardScreen, access: 'staff' },
  LinkGuest: { component: LinkGuestScreen, access: 'staff' },
  Marketing: { component: MarketingScreen, access: 'staff' },
  MemberDetail: { component: MemberDetailScreen, access: 'staff' },
  MergeGuest: { component: MergeGuestScreen, access: 'staff' },
  NewOrder: { component: NewOrderScreen, access: 'staff' },
  OwnMetrics: { component: OwnMetricsScreen, access: 'staff' },
  QueueReport: { component: QueueReportScreen, access: 'staff' },
  Reports: { component: ReportsScreen, access: 'staff' },
  RevenueReport: { component: RevenueReportScreen, access: 'staff' },
  SalonName: { component: SalonNameScreen, access: 'staff' },
  SalonSetup: { component: SalonSetupScreen, access: 'account' },
  ScanMember: { component: ScanMemberScreen, access: 'staff' },
  ServiceForm: { component: ServiceFormScreen, access: 'staff' },
  Services: { component: ServicesScreen, access: 'staff' },
  Staff: { component: StaffScreen, access: 'staff' },
  StaffForm: { component: StaffFormScreen, access: 'staff' },
  SettlementStatement: { component: SettlementStatementScreen, access: 'staff' },
  TaxSettings: { component: TaxSettingsScreen, access: 'staff' },
  Transactions: { component: TransactionsScreen, access: 'staff' },
  UnpaidOrders: { component: UnpaidOrdersScreen, access: 'staff' },
  UnusedVisits: { component: UnusedVisitsScreen, access: 'staff' },
  WalkIn: { component: WalkInScreen, access: 'staff' },
};
