import { DeleteAccountScreen } from '../../screens/customer/DeleteAccountScreen';
import { EditHairProfileScreen } from '../../screens/customer/EditHairProfileScreen';
import { EditProfileScreen } from '../../screens/customer/EditProfileScreen';
import { HairProfileScreen } from '../../screens/customer/HairProfileScreen';
import type { ScreenGroup } from '../../types/navigation';

export const accountScreens: ScreenGroup = {
  EditProfile: { component: EditProfileScreen, access: 'account' },
  HairProfile: { component: HairProfileScreen, access: 'account' },
  EditHairProfile: { component: EditHairProfileScreen, access: 'account' },
  DeleteAccount: { component: DeleteAccountScreen, access: 'account' },
};
