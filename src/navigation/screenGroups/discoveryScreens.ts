import { SalonDetailScreen } from '../../screens/customer/SalonDetailScreen';
import type { ScreenGroup } from '../../types/navigation';

export const discoveryScreens: ScreenGroup = {
  SalonDetail: { component: SalonDetailScreen, access: 'public' },
};
