import { BranchCodeScreen } from '../../screens/merchant/BranchCodeScreen';
import { BranchesScreen } from '../../screens/merchant/BranchesScreen';
import { BranchFormScreen } from '../../screens/merchant/BranchFormScreen';
import { BranchPhotosScreen } from '../../screens/merchant/BranchPhotosScreen';
import { InviteStaffScreen } from '../../screens/merchant/InviteStaffScreen';
import { SalonNameScreen } from '../../screens/merchant/SalonNameScreen';
import { SalonSetupScreen } from '../../screens/merchant/SalonSetupScreen';
import { ServiceFormScreen } from '../../screens/merchant/ServiceFormScreen';
import { ServicesScreen } from '../../screens/merchant/ServicesScreen';
import { StaffFormScreen } from '../../screens/merchant/StaffFormScreen';
import { StaffScreen } from '../../screens/merchant/StaffScreen';
import type { ScreenGroup } from '../../types/navigation';

export const salonScreens: ScreenGroup = {
  SalonSetup: { component: SalonSetupScreen, access: 'account' },
  SalonName: { component: SalonNameScreen, access: 'staff' },
  Services: { component: ServicesScreen, access: 'staff' },
  ServiceForm: { component: ServiceFormScreen, access: 'staff' },
  Staff: { component: StaffScreen, access: 'staff' },
  StaffForm: { component: StaffFormScreen, access: 'staff' },
  InviteStaff: { component: InviteStaffScreen, access: 'staff' },
  Branches: { component: BranchesScreen, access: 'staff' },
  BranchForm: { component: BranchFormScreen, access: 'staff' },
  BranchPhotos: { component: BranchPhotosScreen, access: 'staff' },
  BranchCode: { component: BranchCodeScreen, access: 'staff' },
};
