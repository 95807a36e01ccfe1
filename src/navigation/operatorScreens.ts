import { ApplicationsScreen } from '../screens/operator/ApplicationsScreen';
import { BlockedRefundsScreen } from '../screens/operator/BlockedRefundsScreen';
import { CustomerHistoryScreen } from '../screens/operator/CustomerHistoryScreen';
import { OperatorCustomerScreen } from '../screens/operator/OperatorCustomerScreen';
import { OperatorOrderScreen } from '../screens/operator/OperatorOrderScreen';
import { OperatorSalonScreen } from '../screens/operator/OperatorSalonScreen';
import { OperatorSalonsScreen } from '../screens/operator/OperatorSalonsScreen';
import { OperatorScreen } from '../screens/operator/OperatorScreen';
import { RecordTransferScreen } from '../screens/operator/RecordTransferScreen';
import { SalonReviewScreen } from '../screens/operator/SalonReviewScreen';
import { SettlementRunScreen } from '../screens/operator/SettlementRunScreen';
import { SettlementRunsScreen } from '../screens/operator/SettlementRunsScreen';
import { SupportScreen } from '../screens/operator/SupportScreen';
import { WithdrawalsScreen } from '../screens/operator/WithdrawalsScreen';
import type { OperatorRoutes, ScreenTable } from '../types/navigation';

export const operatorScreens: ScreenTable<keyof OperatorRoutes> = {
  Applications: { component: ApplicationsScreen, access: 'account' },
  BlockedRefunds: { component: BlockedRefundsScreen, access: 'account' },
  CustomerHistory: { component: CustomerHistoryScreen, access: 'account' },
  Operator: { component: OperatorScreen, access: 'account' },
  OperatorCustomer: { component: OperatorCustomerScreen, access: 'account' },
  OperatorOrder: { component: OperatorOrderScreen, access: 'account' },
  OperatorSalon: { component: OperatorSalonScreen, access: 'account' },
  OperatorSalons: { component: OperatorSalonsScreen, access: 'account' },
  RecordTransfer: { component: RecordTransferScreen, access: 'account' },
  SalonReview: { component: SalonReviewScreen, access: 'account' },
  SettlementRun: { component: SettlementRunScreen, access: 'account' },
  SettlementRuns: { component: SettlementRunsScreen, access: 'account' },
  Support: { component: SupportScreen, access: 'account' },
  Withdrawals: { component: WithdrawalsScreen, access: 'account' },
};
