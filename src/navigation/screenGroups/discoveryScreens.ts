import type { ScreenGroup } from '../../types/navigation';

export const discoveryScreens: ScreenGroup = {};
