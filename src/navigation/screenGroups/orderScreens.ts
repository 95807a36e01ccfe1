import type { ScreenGroup } from '../../types/navigation';

export const orderScreens: ScreenGroup = {};
