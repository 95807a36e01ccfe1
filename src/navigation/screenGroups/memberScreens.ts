import type { ScreenGroup } from '../../types/navigation';

export const memberScreens: ScreenGroup = {};
