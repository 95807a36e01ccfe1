export type MemberRoutes = {
  MemberCode: undefined;
  ScanMember: { destination: 'MemberDetail' | 'NewBill' };
  MemberDetail: { userId: string };
};
