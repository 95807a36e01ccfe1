import { JoinQueueScreen } from '../../screens/customer/JoinQueueScreen';
import { ScanScreen } from '../../screens/customer/ScanScreen';
import { TicketScreen } from '../../screens/customer/TicketScreen';
import { GreetingScreen } from '../../screens/merchant/GreetingScreen';
import { WalkInScreen } from '../../screens/merchant/WalkInScreen';
import type { ScreenGroup } from '../../types/navigation';

export const queueScreens: ScreenGroup = {
  Scan: { component: ScanScreen, access: 'public' },
  JoinQueue: { component: JoinQueueScreen, access: 'public' },
  Ticket: { component: TicketScreen, access: 'account' },
  WalkIn: { component: WalkInScreen, access: 'staff' },
  Greeting: { component: GreetingScreen, access: 'staff' },
};
