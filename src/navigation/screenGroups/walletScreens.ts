import { RefundStatusScreen } from '../../screens/customer/RefundStatusScreen';
import { RequestRefundScreen } from '../../screens/customer/RequestRefundScreen';
import { ResetPinScreen } from '../../screens/customer/ResetPinScreen';
import { SetPinScreen } from '../../screens/customer/SetPinScreen';
import { TopUpScreen } from '../../screens/customer/TopUpScreen';
import { TopUpStatusScreen } from '../../screens/customer/TopUpStatusScreen';
import { WalletScreen } from '../../screens/customer/WalletScreen';
import { CounterTopUpScreen } from '../../screens/merchant/CounterTopUpScreen';
import type { ScreenGroup } from '../../types/navigation';

export const walletScreens: ScreenGroup = {
  Wallet: { component: WalletScreen, access: 'account' },
  TopUp: { component: TopUpScreen, access: 'account' },
  TopUpStatus: { component: TopUpStatusScreen, access: 'account' },
  RequestRefund: { component: RequestRefundScreen, access: 'account' },
  RefundStatus: { component: RefundStatusScreen, access: 'account' },
  SetPin: { component: SetPinScreen, access: 'account' },
  ResetPin: { component: ResetPinScreen, access: 'account' },
  CounterTopUp: { component: CounterTopUpScreen, access: 'staff' },
};
