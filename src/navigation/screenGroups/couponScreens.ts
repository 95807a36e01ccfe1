import type { ScreenGroup } from '../../types/navigation';

export const couponScreens: ScreenGroup = {};
