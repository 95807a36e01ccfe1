import type { ScreenGroup } from '../../types/navigation';

export const salonScreens: ScreenGroup = {};
