import { ChangeEmailScreen } from '../screens/customer/ChangeEmailScreen';
import { DeleteAccountScreen } from '../screens/customer/DeleteAccountScreen';
import { EditHairProfileScreen } from '../screens/customer/EditHairProfileScreen';
import { EditProfileScreen } from '../screens/customer/EditProfileScreen';
import { HairProfileScreen } from '../screens/customer/HairProfileScreen';
import { JoinQueueScreen } from '../screens/customer/JoinQueueScreen';
import { MemberCodeScreen } from '../screens/customer/MemberCodeScreen';
import { NearbyMapScreen } from '../screens/customer/NearbyMapScreen';
import { PayScreen } from '../screens/customer/PayScreen';
import { ReceiptScreen } from '../screens/customer/ReceiptScreen';
import { RequestWithdrawalScreen } from '../screens/customer/RequestWithdrawalScreen';
import { ResetPinScreen } from '../screens/customer/ResetPinScreen';
import { SalonDetailScreen } from '../screens/customer/SalonDetailScreen';
import { ScanScreen } from '../screens/customer/ScanScreen';
import { SetPinScreen } from '../screens/customer/SetPinScreen';
import { TicketScreen } from '../screens/customer/TicketScreen';
import { TopupScreen } from '../screens/customer/TopupScreen';
import { TopupStatusScreen } from '../screens/customer/TopupStatusScreen';
import { WalletScreen } from '../screens/customer/WalletScreen';
import { WithdrawalStatusScreen } from '../screens/customer/WithdrawalStatusScreen';
import type { CustomerRoutes, ScreenTable } from '../types/navigation';

export const customerScreens: ScreenTable<keyof CustomerRoutes> = {
  ChangeEmail: { component: ChangeEmailScreen, access: 'account' },
  DeleteAccount: { component: DeleteAccountScreen, access: 'account' },
  EditHairProfile: { component: EditHairProfileScreen, access: 'account' },
  EditProfile: { component: EditProfileScreen, access: 'account' },
  HairProfile: { component: HairProfileScreen, access: 'account' },
  JoinQueue: { component: JoinQueueScreen, access: 'public' },
  MemberCode: { component: MemberCodeScreen, access: 'account' },
  NearbyMap: { component: NearbyMapScreen, access: 'public' },
  Pay: { component: PayScreen, access: 'account' },
  Receipt: { component: ReceiptScreen, access: 'account' },
  WithdrawalStatus: { component: WithdrawalStatusScreen, access: 'account' },
  RequestWithdrawal: { component: RequestWithdrawalScreen, access: 'account' },
  ResetPin: { component: ResetPinScreen, access: 'account' },
  SalonDetail: { component: SalonDetailScreen, access: 'public' },
  Scan: { component: ScanScreen, access: 'public' },
  SetPin: { component: SetPinScreen, access: 'account' },
  Ticket: { component: TicketScreen, access: 'account' },
  Topup: { component: TopupScreen, access: 'account' },
  TopupStatus: { component: TopupStatusScreen, access: 'account' },
  Wallet: { component: WalletScreen, access: 'account' },
};
