export type SalonRoutes = {
  SalonSetup: { mode: 'join' | 'create' };
  Services: undefined;
  ServiceForm: { serviceId?: string };
  Staff: undefined;
  InviteStaff: undefined;
  Branches: undefined;
  BranchForm: { branchId?: string };
  BranchCode: { branchId: string };
};
