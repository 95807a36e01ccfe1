import type { ScreenGroup } from '../../types/navigation';

export const reportScreens: ScreenGroup = {};
