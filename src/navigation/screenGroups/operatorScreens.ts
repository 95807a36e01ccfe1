import { BlockedRefundsScreen } from '../../screens/operator/BlockedRefundsScreen';
import { OperatorSalonScreen } from '../../screens/operator/OperatorSalonScreen';
import { OperatorSalonsScreen } from '../../screens/operator/OperatorSalonsScreen';
import { OperatorScreen } from '../../screens/operator/OperatorScreen';
import { PendingPayoutsScreen } from '../../screens/operator/PendingPayoutsScreen';
import { RecordTransferScreen } from '../../screens/operator/RecordTransferScreen';
import type { ScreenGroup } from '../../types/navigation';

export const operatorScreens: ScreenGroup = {
  Operator: { component: OperatorScreen, access: 'account' },
  OperatorSalons: { component: OperatorSalonsScreen, access: 'account' },
  OperatorSalon: { component: OperatorSalonScreen, access: 'account' },
  RecordTransfer: { component: RecordTransferScreen, access: 'account' },
  BlockedRefunds: { component: BlockedRefundsScreen, access: 'account' },
  PendingPayouts: { component: PendingPayoutsScreen, access: 'account' },
};
