import { PayScreen } from '../../screens/customer/PayScreen';
import { ReceiptScreen } from '../../screens/customer/ReceiptScreen';
import { BillDetailScreen } from '../../screens/merchant/BillDetailScreen';
import { IssueCardScreen } from '../../screens/merchant/IssueCardScreen';
import { NewBillScreen } from '../../screens/merchant/NewBillScreen';
import { TransactionsScreen } from '../../screens/merchant/TransactionsScreen';
import { UnpaidBillsScreen } from '../../screens/merchant/UnpaidBillsScreen';
import type { ScreenGroup } from '../../types/navigation';

export const orderScreens: ScreenGroup = {
  Pay: { component: PayScreen, access: 'account' },
  Receipt: { component: ReceiptScreen, access: 'account' },
  NewBill: { component: NewBillScreen, access: 'staff' },
  BillDetail: { component: BillDetailScreen, access: 'staff' },
  IssueCard: { component: IssueCardScreen, access: 'staff' },
  Transactions: { component: TransactionsScreen, access: 'staff' },
  UnpaidBills: { component: UnpaidBillsScreen, access: 'staff' },
};
