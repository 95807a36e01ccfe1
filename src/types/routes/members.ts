export type MemberRoutes = {
  MemberCode: undefined;
  ScanMember: { destination: 'MemberDetail' | 'NewBill' };
  MemberDetail: { userId: string };
  AddGuest: undefined;
  EditMember: { userId: string };
  MergeGuest: { guestId: string };
  LinkGuest: { guestId: string; guestName: string };
  ImportMembers: undefined;
};
