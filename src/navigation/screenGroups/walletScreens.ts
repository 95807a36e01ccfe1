import { ResetPinScreen } from '../../screens/customer/ResetPinScreen';
import { SetPinScreen } from '../../screens/customer/SetPinScreen';
import type { ScreenGroup } from '../../types/navigation';

export const walletScreens: ScreenGroup = {
  SetPin: { component: SetPinScreen, access: 'account' },
  ResetPin: { component: ResetPinScreen, access: 'account' },
};
