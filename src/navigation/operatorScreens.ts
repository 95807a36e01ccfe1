import { BlockedRefundsScreen } from '../screens/operator/BlockedRefundsScreen';
import { OperatorSalonScreen } from '../screens/operator/OperatorSalonScreen';
import { OperatorSalonsScreen } from '../screens/operator/OperatorSalonsScreen';
import { OperatorScreen } from '../screens/operator/OperatorScreen';
import { PendingWithdrawalsScreen } from '../screens/operator/PendingWithdrawalsScreen';
import { RecordTransferScreen } from '../screens/operator/RecordTransferScreen';
import type { OperatorRoutes, ScreenTable } from '../types/navigation';

export const operatorScreens: ScreenTable<keyof OperatorRoutes> = {
  BlockedRefunds: { component: BlockedRefundsScreen, access: 'account' },
  Operator: { component: OperatorScreen, access: 'account' },
  OperatorSalon: { component: OperatorSalonScreen, access: 'account' },
  OperatorSalons: { component: OperatorSalonsScreen, access: 'account' },
  PendingWithdrawals: { component: PendingWithdrawalsScreen, access: 'account' },
  RecordTransfer: { component: RecordTransferScreen, access: 'account' },
};
