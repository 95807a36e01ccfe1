export type SalonRoutes = {
  SalonSetup: { mode: 'join' | 'create' };
  SalonName: undefined;
  Services: undefined;
  ServiceForm: { serviceId?: string };
  Staff: undefined;
  StaffForm: { staffId: string };
  InviteStaff: undefined;
  Branches: undefined;
  BranchForm: { branchId?: string };
  BranchPhotos: { branchId: string };
  BranchCode: { branchId: string };
};
