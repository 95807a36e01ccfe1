import { MemberCodeScreen } from '../../screens/customer/MemberCodeScreen';
import { AddGuestScreen } from '../../screens/merchant/AddGuestScreen';
import { EditMemberScreen } from '../../screens/merchant/EditMemberScreen';
import { ImportMembersScreen } from '../../screens/merchant/ImportMembersScreen';
import { LinkGuestScreen } from '../../screens/merchant/LinkGuestScreen';
import { MemberDetailScreen } from '../../screens/merchant/MemberDetailScreen';
import { MergeGuestScreen } from '../../screens/merchant/MergeGuestScreen';
import { ScanMemberScreen } from '../../screens/merchant/ScanMemberScreen';
import type { ScreenGroup } from '../../types/navigation';

export const memberScreens: ScreenGroup = {
  MemberCode: { component: MemberCodeScreen, access: 'account' },
  ScanMember: { component: ScanMemberScreen, access: 'staff' },
  MemberDetail: { component: MemberDetailScreen, access: 'staff' },
  AddGuest: { component: AddGuestScreen, access: 'staff' },
  EditMember: { component: EditMemberScreen, access: 'staff' },
  MergeGuest: { component: MergeGuestScreen, access: 'staff' },
  LinkGuest: { component: LinkGuestScreen, access: 'staff' },
  ImportMembers: { component: ImportMembersScreen, access: 'staff' },
};
